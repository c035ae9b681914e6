const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');

/** The bundler settings that the phone build and the preview have in common. */
function withTidecall(config) {
  // React Native's defaults. Modules load on first use, so the Start screen doesn't wait for the
  // guide or the chart, and Babel's module transform emits less code than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  // A Chinese character takes 3 bytes as UTF-8, and 6 as an escape.
  config.transformer.minifierConfig.output.ascii_only = false;
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(config.projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { withTidecall };
