import { createFakeDevice } from "@/test/fakes/Device";
import { fakePost } from "@/test/fakes/posts";
import { withTestHelpers } from "@/test/helpers/library";

import { saveLinks } from "./saving/saveLinks";
import { startServices } from "./services";

function until(library, isSo: () => unknown): Promise<void> {
  return new Promise((resolve) => library.changes.subscribe(() => isSo() && resolve()));
}

test("a save whose downloads were cut off by going offline is whole once back online", async () => {
  const post = fakePost({ media: ["image"] });
  const [[photoUrl, photo]] = Object.entries(post.routes);
  const device = createFakeDevice(post.routes);
  const dropConnection = () => {
    device.online.set(false);
    throw new TypeError("Network request failed");
  };
  device.web.serve({ [photoUrl]: jest.fn(() => photo).mockImplementationOnce(dropConnection) });
  const services = await startServices(device);
  const library = withTestHelpers(services.library);
  const [{ itemId }] = await saveLinks(services, [post.link], { feedIds: [], mediaMode: "full" });
  const item = () => library.item(itemId);
  await until(library, () => item().status === "partial" && item().activity === "waiting");

  device.online.set(true);
  await until(library, () => item().activity === null);
  services.stop();

  expect(item()).toMatchObject({ status: "saved", media: [{ localPath: expect.any(String) }] });
});
