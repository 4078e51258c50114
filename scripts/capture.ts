import { runCapture, UsageError } from "./capture/runCapture";

runCapture(process.argv.slice(2), console.log).catch((error: unknown) => {
  if (!(error instanceof UsageError)) throw error;
  console.error(`${error.message}\nUsage: npm run -s capture -- [--har FILE] URL...`);
  process.exitCode = 2;
});
