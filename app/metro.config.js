const { getDefaultConfig } = require('expo/metro-config');
const { withTidecall } = require('./metro.shared');

module.exports = withTidecall(getDefaultConfig(__dirname));
