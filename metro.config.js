const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The built dictionary.
config.resolver.assetExts.push('bin');

module.exports = config;
