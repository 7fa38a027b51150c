const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { checkReleaseServer } = require('./scripts/check-release-server');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// This package names its platform files in `exports`, and again in older fields. Metro applies those first, and then
// warns that their targets are not exported.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name.startsWith('@exodus/bytes/') ? { ...context, mainFields: [] } : context, name, platform);

// The one hook that runs for every bundle, cached or not, and knows its platform.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  checkReleaseServer(bundle);
  return getTransformOptions(entries, bundle, ...rest);
};

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
