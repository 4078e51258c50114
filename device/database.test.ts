import { openDatabaseSync } from "expo-sqlite";

import { openDatabase } from "./database";

jest.mock("expo-sqlite", () => ({
  openDatabaseSync: jest.fn(() => ({})),
  SQLiteDatabase: class {
    prepareSync() {
      throw new Error("The disk is full.");
    }
  },
}));

test("trying again after a failed migration keeps the first connection", async () => {
  await expect(openDatabase()).rejects.toThrow("__drizzle_migrations");
  await expect(openDatabase()).rejects.toThrow("__drizzle_migrations");

  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});
