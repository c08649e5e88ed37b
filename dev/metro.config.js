const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro resolves files outside this directory on demand, but reloads only the watched ones.
config.watchFolders = ['../src', '../assets', '../server/dev/seed/routes'].map((directory) =>
  path.join(__dirname, directory),
);

module.exports = config;
