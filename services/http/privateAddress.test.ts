import { URL as PhoneUrl } from "whatwg-url-minimum";

import { createFakeWeb, html, redirect } from "@/test/fakes/Web";

import { createHttp } from "./createHttp";

const link = "https://example.com/a";

const privateHosts = [
  ...["localhost", "LOCALHOST.", "app.localhost", "printer.local", "router", "nas.home.arpa"],
  ...["127.0.0.1", "10.1.2.3", "172.31.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "0"],
  ...["2130706433", "0x7f000001", "0177.0.0.1", "127.1", "%31%30.0.0.1", "example.com@10.0.0.1"],
  ...["１２７.０.０.１", "127。0。0。1", "printer.lo\u00adcal"],
  ...["[::1]", "[::]", "[fe80::1]", "[fd00::1]", "[::ffff:10.0.0.1]"],
];
const publicHosts = [
  "172.32.0.1",
  "203.0.113.9",
  "[2001:db8::1]",
  "local.example",
  "10.example.com",
];

describe.each([
  ["Node's", URL],
  ["the phone's", PhoneUrl],
])("with %s URL parser", (_name, Parser) => {
  const NodeUrl = URL;
  beforeEach(() => void Object.assign(globalThis, { URL: Parser }));
  afterEach(() => void Object.assign(globalThis, { URL: NodeUrl }));

  test.each(privateHosts)("a public link cannot redirect to %s", async (host) => {
    const web = createFakeWeb({ [link]: redirect(`http://${host}/`) });

    await expect(createHttp(web.transport, { link }).open(link)).rejects.toThrow("private network");
    expect(web.requests).toHaveLength(1);
  });

  test.each(publicHosts)("a public link can redirect to %s", async (host) => {
    const web = createFakeWeb({ [link]: redirect(`http://${host}/`) });

    expect((await createHttp(web.transport, { link }).getText(link)).url).toBe(`http://${host}/`);
  });
});

test.each(["http://192.168.1.1/photo.jpg", "file:///photo.jpg", "content://media/1"])(
  "a public page cannot have %s fetched",
  async (address) => {
    const web = createFakeWeb();
    const request = createHttp(web.transport, { link }).open(address);

    await expect(request).rejects.toMatchObject({ isTemporary: false });
    expect(web.requests).toEqual([]);
  },
);

test("a private link that the user saved may use private addresses", async () => {
  const wiki = "http://wiki.local/tides";
  const web = createFakeWeb({
    [wiki]: redirect("http://10.0.0.2/"),
    "http://10.0.0.2/": html("Tides"),
  });

  expect((await createHttp(web.transport, { link: wiki }).getText(wiki)).text).toBe("Tides");
});
