export const tabs = [
  { name: "Feed", icon: "home" },
  { name: "Watch", icon: "play-circle" },
  { name: "Library", icon: "albums" },
] as const;

export interface TabBarProps {
  current: string | undefined;
  onChoose: (name: (typeof tabs)[number]["name"]) => void;
}
