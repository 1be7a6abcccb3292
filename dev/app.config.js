const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  locales: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
  // Plugins configure native builds, which run from the root.
  plugins: [],
  platforms: [...expo.platforms, 'web'],
};
