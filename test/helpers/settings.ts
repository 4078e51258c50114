import { type Phone, tap } from "./app";

/** Launches the app and taps a row in Settings. */
export async function openSetting(phone: Phone, label: string): Promise<void> {
  await phone.launch();
  await tap("Settings");
  await tap(label);
}
