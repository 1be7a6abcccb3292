const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Metro settings shared by the production root and the dev root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  // Inline requires evaluate a module on first use, so unopened screens cost no start-up time.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.\w+[\\/].*/].flat();
  return config;
};
