import { changeSettings } from "@/services/library/settings";
import { createMemorySyncStore } from "@/test/fakes/SyncStore";
import { createHousehold } from "@/test/sync/devices";

import { syncOnce } from "./syncOnce";

test('with "Sync media" off, a photo stays on its device and the other says so', async () => {
  const { phone, tablet, cloud, syncBoth } = createHousehold();
  const { id } = await phone.addPhoto();

  await syncBoth();

  expect(cloud.media.size).toBe(0);
  expect(tablet.item(id)).toMatchObject({ hasFilesElsewhere: true, media: [{ localPath: null }] });
});

test('turning "Sync media" on brings over what was saved before', async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const { id, path } = await phone.addPhoto();
  await syncBoth();

  for (const device of [phone, tablet]) changeSettings(device, { syncMedia: true });
  await syncBoth();

  expect(tablet.item(id)).toMatchObject({ bytes: 7, media: [{ localPath: path }] });
});

test("an asset that is marked not to sync stays on its device", async () => {
  const { phone, cloud } = createHousehold({ syncMedia: true });
  await phone.addPhoto({ media: [{ syncEnabled: false }] });

  await phone.sync();

  expect(cloud.media.size).toBe(0);
});

test("a photo that vanished from the cloud is sent again", async () => {
  const { phone, cloud } = createHousehold({ syncMedia: true });
  const { path } = await phone.addPhoto();
  await phone.sync();

  cloud.media.clear();
  await phone.sync();

  expect([...cloud.media.keys()]).toEqual([path]);
});

test("a photo that was received is not sent back", async () => {
  const { phone, cloud, syncBoth } = createHousehold({ syncMedia: true });
  await phone.addPhoto();
  const writes = jest.spyOn(cloud.media, "set");

  await syncBoth();

  expect(writes).toHaveBeenCalledTimes(1);
});

test("a device that is nearly full takes the text and leaves the photo", async () => {
  const { phone, tablet, syncBoth } = createHousehold({ syncMedia: true });
  const { id } = await phone.addPhoto({ text: "A caption" });
  jest.spyOn(tablet.files, "freeBytes").mockResolvedValue(1000);

  await syncBoth();

  expect(tablet.item(id)).toMatchObject({ text: "A caption", hasFilesElsewhere: true });
});

test("a file that is missing from the device does not hold up the others", async () => {
  const { phone, cloud } = createHousehold({ syncMedia: true });
  const [lost, kept] = [await phone.addPhoto(), await phone.addPhoto()];
  await phone.files.remove(lost.path);

  await phone.sync();

  expect([...cloud.media.keys()]).toEqual([kept.path]);
});

test("a new save does not wait for slow media to finish", async () => {
  const { phone, cloud, cloudText, passDays } = createHousehold({ syncMedia: true });
  await phone.addPhoto();
  await phone.addPhoto();
  const putMedia = jest.fn().mockImplementationOnce(async () => {
    phone.addItem({ text: "Saved meanwhile" });
    passDays(1);
  });

  await syncOnce(
    { library: phone, store: { ...createMemorySyncStore(phone.files, cloud), putMedia } },
    "quick",
  );

  expect(cloudText()).toContain("Saved meanwhile");
});
