const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// dev/ is a second Expo root, so Metro must also see the app and node_modules above it.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
