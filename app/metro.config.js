const { getDefaultConfig } = require('expo/metro-config');
const { withTidecall } = require('./metro.shared');

// Expo's option to omit the Material Symbols font, which only the unused NativeTabs needs.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = withTidecall(getDefaultConfig(__dirname));
