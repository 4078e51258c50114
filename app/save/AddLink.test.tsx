import { screen } from "@testing-library/react-native";

import { articlePage } from "@/test/fakes/Fetcher";
import { createPhone, expectCards, switchToFeed, tap, type } from "@/test/helpers/app";

const sites = {
  "https://a.example/": articlePage({ title: "Anemones" }),
  "https://b.example/": articlePage({ title: "Barnacles" }),
};

test("the Add sheet starts from a link on the clipboard", async () => {
  const phone = createPhone();
  phone.clipboard.read.mockResolvedValue("Look (https://example.com/a).");
  await phone.launch();

  await tap("Add a link");

  expect(await screen.findByDisplayValue("https://example.com/a")).toBeOnTheScreen();
});

test("a link that is not http or https gets an error beside it", async () => {
  await createPhone().launch();
  await tap("Add a link");

  await type("Link", "ftp://example.com/a");
  await tap("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Not a valid link");
});

test("shared text with no link stays in the field, under the error", async () => {
  const phone = createPhone();
  await phone.launch();

  await phone.share("Just a caption");

  expect(screen.getByDisplayValue("Just a caption")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Not a valid link");
});

test("of several shared links, only those left ticked are saved", async () => {
  const phone = createPhone(sites);
  await phone.launch();
  await phone.share("Read https://a.example/ and https://b.example/");

  await tap("https://a.example/");
  await tap("Save");

  await expectCards(["Barnacles"]);
});

test("two shares that reach a closed app are each saved once", async () => {
  const phone = createPhone(sites);
  await phone.share("https://a.example/");
  await phone.share("https://b.example/");
  await phone.launch();

  await screen.findByDisplayValue("https://b.example/");
  await tap("Save");
  await screen.findByDisplayValue("https://a.example/");
  await tap("Save");

  await expectCards(["Anemones", "Barnacles"]);
});

test("saving into a locked feed needs no unlock", async () => {
  const { library, biometrics, launch, share } = createPhone(sites);
  const gifts = library.addFeed({ name: "Gifts", locked: true });
  await launch();
  await share("https://a.example/");

  await tap("Gifts");
  await tap("Save");

  await screen.findByText("Saved");
  expect(library.feedItems(gifts, "unlocked")).toHaveLength(1);
  expect(biometrics.prompt).not.toHaveBeenCalled();
});

test("a link saved offline waits with no spinner, and is fetched on coming online", async () => {
  const phone = createPhone(sites);
  await phone.setOnline(false);
  await phone.launch();
  await phone.share("https://a.example/");
  await tap("Save");
  await screen.findByText("This device is offline.");
  expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();

  await phone.setOnline(true);

  await expectCards(["Anemones"]);
});

test("a feed made in the sheet takes the link", async () => {
  const phone = createPhone(sites);
  await phone.launch();
  await phone.share("https://a.example/");

  await tap("New feed");
  await type("New feed's name", "Coast");
  await tap("Create");
  await tap("Save");

  await switchToFeed("Coast");
  await expectCards(["Anemones"]);
});
