const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

function suitChromebooks(file) {
  getMainActivityOrThrow(file).$["android:resizeableActivity"] = "true";
  file.manifest["uses-feature"] = [
    { $: { "android:name": "android.hardware.touchscreen", "android:required": "false" } },
  ];
}

/** expo-screen-capture caps this permission at Android 13, and the cap would merge into ours. */
function keepPhotoAccessUncapped({ manifest }) {
  const name = "android.permission.READ_MEDIA_IMAGES";
  manifest["uses-permission"] = [
    ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== name),
    { $: { "android:name": name, "tools:remove": "android:maxSdkVersion" } },
  ];
}

function optOutOfWebViewMetrics(file) {
  const application = getMainApplicationOrThrow(file);
  addMetaDataItemToMainApplication(application, "android.webkit.WebView.MetricsOptOut", "true");
}

/** The parts of AndroidManifest.xml that app.json has no setting for. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    suitChromebooks(mod.modResults);
    keepPhotoAccessUncapped(mod.modResults);
    optOutOfWebViewMetrics(mod.modResults);
    return mod;
  });
