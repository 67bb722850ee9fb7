const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appFolder = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(appFolder);

// On Node 20 Metro does not find the workspaces by itself.
config.watchFolders = ['core', 'node_modules'].map((name) => path.join(appFolder, '..', name));

module.exports = config;
