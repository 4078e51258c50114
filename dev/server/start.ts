import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { createPreviewServer } from "./previewServer";

const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

function startMetro(): void {
  const command = [require.resolve("expo/bin/cli"), "start", "--dev-client", `--port=${metroPort}`];
  const metro = spawn(process.execPath, command, {
    stdio: "inherit",
    // Otherwise Expo calls its own servers, and downloads React Native DevTools.
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", ...process.env },
  });
  metro.on("exit", (code) => process.exit(code ?? 0));
  process.on("SIGINT", () => metro.kill());
  process.on("SIGTERM", () => metro.kill());
}

function isMetroUp(): Promise<boolean> {
  return fetch(`http://localhost:${metroPort}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
}

async function start(): Promise<void> {
  const server = createPreviewServer({ metroPort, diskRoot: resolve(".expo/preview") });
  await once(server.listen(previewPort, "127.0.0.1"), "listening");
  console.log(`Starting the preview at http://localhost:${previewPort}`);
  startMetro();
  while (!(await isMetroUp())) await sleep(250);

  console.log(`\nBrowser preview: http://localhost:${previewPort}`);
  console.log(`Port ${metroPort} is for a phone's development build, not for a browser.\n`);
}

start().catch((error: NodeJS.ErrnoException) => {
  const portTaken = `Port ${previewPort} is in use. Set PREVIEW_PORT to another.`;
  console.error(error.code === "EADDRINUSE" ? portTaken : error);
  process.exit(1);
});
