const { getDefaultConfig } = require('expo/metro-config');

const { buildNumber, version } = require('../package.json');

const config = getDefaultConfig(__dirname);

// Babel inlines these into modules whose source does not change, so Metro's cache would keep old values.
config.cacheVersion = JSON.stringify([version, buildNumber, process.env.EXPO_PUBLIC_API_URL]);

module.exports = config;
