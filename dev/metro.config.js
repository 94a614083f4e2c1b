const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// Listing the directories keeps server/target out of Metro's file map.
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
