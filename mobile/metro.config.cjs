const { getDefaultConfig } = require('expo/metro-config');

// @rneui/base optionally requires every icon set, which would put about 3 MB of unused fonts in the app.
const UNUSED_ICON_SETS = /@expo[\\/]vector-icons[\\/](?!Ionicons)[A-Z]\w+\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SETS].flat();

module.exports = config;
