const { getDefaultConfig } = require('expo/metro-config');

// Checkouts share Metro's cache, and a cached DOM component holds its file's absolute path.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };
