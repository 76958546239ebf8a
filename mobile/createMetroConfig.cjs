const { getDefaultConfig } = require('expo/metro-config');

// @rneui/base optionally requires every icon set, which would put about 4 MB of unused fonts and glyph maps in the app.
const UNUSED_ICON_SETS = /@expo[\\/]vector-icons[\\/](?!Ionicons)[A-Z]\w+\.js$/;

/** Returns the Metro configuration that the phone app and the portal share. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SETS].flat();
  // A module is evaluated on first use, so starting the app skips the libraries of screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
