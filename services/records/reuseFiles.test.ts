import { writeSettings } from "@/db/settings";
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

describe('with "Sync media" on', () => {
  test("a device keeps its original page when the winning device sends no media", async () => {
    const { phone, tablet, syncBoth } = createHousehold({ syncMedia: true });
    writeSettings(tablet.db, { syncMedia: false });
    await createSaver(siteSignedFor("phone"), phone).save(link);
    await createSaver(siteSignedFor("tablet"), tablet).save(link);

    await syncBoth();

    expect(showArticle(phone.db, "locked", phone.homeItems()[0]).snapshotHtmlPath).not.toBeNull();
  });

  test("a device gets the new original page of an article that has changed", async () => {
    const { phone, tablet, syncBoth } = createHousehold({ syncMedia: true });
    const { id } = await createSaver({ [link]: articlePage() }, phone).save(link);
    await syncBoth();
    const grown = articlePage({ body: "<p>Since then, the seals have come back to the bay.</p>" });
    await createSaver({ [link]: grown }, tablet).refetch({ id });

    await syncBoth();

    const snapshot = await phone.files.read(showArticle(phone.db, "locked", id).snapshotHtmlPath);
    expect(Buffer.from(snapshot).toString()).toContain("the seals have come back");
  });
});
