import type { Config } from "tailwindcss";

import { paletteFor } from "./lib/theme/palette";

const roles = Object.keys(paletteFor("light", "sky"));

export default {
  content: ["./{app,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(roles.map((role) => [role, `var(--${role})`])),
      borderRadius: { avatar: "22px", row: "28px", group: "32px", hero: "40px", sheet: "48px" },
      maxWidth: { column: "680px", dialog: "480px" },
    },
  },
} satisfies Config;
