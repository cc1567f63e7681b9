// Expo's Metro settings, which also find the rules workspace.
const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
