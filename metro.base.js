const { getDefaultConfig } = require('expo/metro-config');

/** The bundler configuration of the Expo project in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // A module is evaluated on first use, so a launch does not pay for the charts or the other tabs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
