const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
// The preview keeps its saved files here, and they are not source.
config.resolver.blockList.push(/\.expo[\\/]preview/);

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
