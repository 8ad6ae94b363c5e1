const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Expo watches only workspaces, and would otherwise serve a stale fake after an edit.
config.watchFolders.push(path.resolve(__dirname, '../fakes'));

module.exports = config;
