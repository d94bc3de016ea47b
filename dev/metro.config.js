const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Files that Playwright writes must not trigger a reload.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/]/);

module.exports = config;
