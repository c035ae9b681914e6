const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');

/** The bundler settings that the phone build and the preview have in common. */
function withTidecall(config) {
  // Modules load on first use, so the Start screen doesn't wait for the guide or the chart.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(config.projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { withTidecall };
