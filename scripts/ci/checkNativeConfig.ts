import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import plist from "@expo/plist";
import { DomUtils, parseDocument } from "htmlparser2";

import { dependencies } from "@/package.json";

import { prebuildCopy } from "./prebuild";

const project = prebuildCopy();
const read = (path: string) => readFileSync(join(project, path), "utf8");
const readPlist = (path: string) => plist.parse(read(`ios/${path}`));

const APP_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const info = readPlist("Tuckaway/Info.plist");

function attributesOf(tag: string, manifest = APP_MANIFEST): Record<string, string>[] {
  const xml = parseDocument(read(manifest), { xmlMode: true });
  return DomUtils.getElementsByTagName(tag, xml).map(({ attribs }) => attribs);
}

/** Gradle adds each library's permissions to the app's, less those that the app removes. */
function androidPermissions(): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path));
  const entries = [APP_MANIFEST, ...libraryManifests].flatMap((manifest) =>
    attributesOf("uses-permission", manifest),
  );
  const nameOf = (entry: Record<string, string>) => entry["android:name"]?.split(".").at(-1) ?? "";
  const removed = entries.filter((entry) => entry["tools:node"] === "remove").map(nameOf);
  return [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

test("iOS has a share extension target", () => {
  assert.ok(read("ios/Tuckaway.xcodeproj/project.pbxproj").includes("product-type.app-extension"));
});

test("the share extension takes links, pages and text", () => {
  const { NSExtension } = readPlist("SavetoTuckaway/ShareExtension-Info.plist");
  assert.deepEqual(Object.keys(NSExtension.NSExtensionAttributes.NSExtensionActivationRule), [
    "NSExtensionActivationSupportsWebURLWithMaxCount",
    "NSExtensionActivationSupportsWebPageWithMaxCount",
    "NSExtensionActivationSupportsText",
  ]);
});

test("the app and its share extension are in the same app group", () => {
  for (const target of ["Tuckaway/Tuckaway", "SavetoTuckaway/ShareExtension"]) {
    const groups = readPlist(`${target}.entitlements`)["com.apple.security.application-groups"];
    assert.deepEqual(groups, ["group.app.tuckaway"]);
  }
});

test("iOS asks only for the permissions that the app uses", () => {
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith("UsageDescription")),
    [
      "NSFaceIDUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ],
  );
});

test("the iOS privacy manifest declares no tracking and no collected data", () => {
  const privacy = readPlist("Tuckaway/PrivacyInfo.xcprivacy");
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
});

test("both systems allow http links", () => {
  assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
  assert.equal(attributesOf("application")[0]?.["android:usesCleartextTraffic"], "true");
});

test("Android offers the app for shared text", () => {
  assert.match(read(APP_MANIFEST), /action\.SEND"\/>\s*<data android:mimeType="text\/\*"/);
});

test("Android does not back the library up", () => {
  assert.equal(attributesOf("application")[0]?.["android:allowBackup"], "false");
});

test("Android's window resizes and rotates", () => {
  const [activity] = attributesOf("activity");
  assert.equal(activity?.["android:resizeableActivity"], "true");
  assert.equal(activity?.["android:screenOrientation"], "unspecified");
});

test("Android requires no touchscreen", () => {
  assert.deepEqual(attributesOf("uses-feature"), [
    { "android:name": "android.hardware.touchscreen", "android:required": "false" },
  ]);
});

test("Android asks only for the permissions that docs/building.md explains", () => {
  assert.deepEqual(androidPermissions(), [
    "ACCESS_NETWORK_STATE",
    "DETECT_SCREEN_CAPTURE",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VIDEO",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});
