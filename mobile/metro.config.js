const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The default leaves a core free, which is half of a small machine.
config.maxWorkers = Math.max(2, config.maxWorkers);
// Metro would keep the last release's version in the web build, which then opens that release's saved reads.
config.cacheVersion = getConfig(__dirname).exp.version;

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
