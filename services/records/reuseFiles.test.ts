import { showArticle } from "@/db/shownItems";
import { articlePage } from "@/test/fakes/Fetcher";
import { jpeg } from "@/test/fakes/Web";
import { createSaver } from "@/test/helpers/saving";
import { createHousehold } from "@/test/sync/devices";

const link = "https://example.com/tides";

const siteSignedFor = (visitor: string) => ({
  [link]: articlePage({ body: `<img src="/crab.jpg?for=${visitor}">` }),
  "https://example.com/crab.jpg": jpeg,
});

/** The phone saves an article. Then the tablet fetches it too, and its later copy wins. */
async function outrankedPhone(choices = {}) {
  const { phone, tablet, syncBoth } = createHousehold({ syncMedia: false });
  const { id } = await createSaver(siteSignedFor("phone"), phone).save(link, choices);
  await syncBoth();
  await createSaver(siteSignedFor("tablet"), tablet).refetch({ id });
  await syncBoth();
  return { phone, item: phone.item(id) };
}

describe("when another device's copy wins, and its files do not sync, this device keeps", () => {
  test("its picture, though the address was signed differently", async () => {
    const { phone, item } = await outrankedPhone();

    expect(await phone.storedFiles()).toContain(item.media[0].localPath);
  });

  test("its thumbnail", async () => {
    const { phone, item } = await outrankedPhone({ mediaMode: "textThumb" });

    expect(await phone.storedFiles()).toContain(item.thumbnailPath);
  });

  test("its original page, which still shows the picture", async () => {
    const { phone, item } = await outrankedPhone();

    const { snapshotHtmlPath } = showArticle(phone.db, "locked", item.id);

    const snapshot = Buffer.from(await phone.files.read(snapshotHtmlPath)).toString();
    expect(snapshot).toContain(item.media[0].localPath);
  });
});
