const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults plus inline requires, so that launch evaluates only the modules that it uses. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
