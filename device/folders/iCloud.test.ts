import { CloudStorage } from "react-native-cloud-storage";

import { openICloud } from "./iCloud.ios";

jest.mock("react-native-cloud-storage", () => ({
  CloudStorage: {},
  CloudStorageScope: { AppData: "app_data" },
  CloudStorageErrorCode: {
    DIRECTORY_NOT_FOUND: "ERR_DIRECTORY_NOT_FOUND",
    FILE_NOT_DOWNLOADABLE: "ERR_FILE_NOT_DOWNLOADABLE",
    FILE_NOT_FOUND: "ERR_FILE_NOT_FOUND",
  },
}));
jest.mock("@/device/files", () => ({
  files: { remove: async () => {} },
  makeWayFor: (path: string) => ({ uri: `file:///My%20App/${path}` }),
}));

const failing = (code: string) => jest.fn().mockRejectedValue({ code });

function openICloudWith(calls: Partial<typeof CloudStorage>) {
  Object.assign(
    CloudStorage,
    { isCloudAvailable: async () => true, exists: async () => true },
    calls,
  );
  return openICloud();
}

test("an unusable container counts as signed out", async () => {
  expect(await openICloudWith({ exists: failing("ERR_DIRECTORY_NOT_FOUND") })).toBeNull();
});

test("a file that is still in the cloud is listed once, under its real name", async () => {
  const cloud = await openICloudWith({ readdir: async () => [".a.json.icloud", ".b.icloud", "b"] });

  expect(await cloud?.list()).toEqual(["a.json", "b"]);
});

test("a download names its scope and a plain path", async () => {
  const downloadFile = jest.fn(async () => {});
  const cloud = await openICloudWith({ downloadFile });

  expect(await cloud?.download("a", "scratch/a")).toBe(true);
  expect(downloadFile).toHaveBeenCalledWith("/a", "/My App/scratch/a", "app_data");
});

test("a file that has not arrived is asked for, and gives false", async () => {
  const triggerSync = jest.fn(async () => {});
  const cloud = await openICloudWith({ downloadFile: failing("ERR_FILE_NOT_FOUND"), triggerSync });

  expect(await cloud?.download("a", "scratch/a")).toBe(false);
  expect(triggerSync).toHaveBeenCalledWith("/a", "app_data");
});

test("a failed copy is not mistaken for a file that has not arrived", async () => {
  const cloud = await openICloudWith({ downloadFile: failing("ERR_WRITE_ERROR") });

  await expect(cloud?.download("a", "scratch/a")).rejects.toEqual({ code: "ERR_WRITE_ERROR" });
});
