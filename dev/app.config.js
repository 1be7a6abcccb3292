const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  locales: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
  platforms: [...expo.platforms, 'web'],
};
