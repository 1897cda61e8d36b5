const { expo } = require('../app.json');

// Config plugins and native settings do not apply to Expo Go or a browser.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
