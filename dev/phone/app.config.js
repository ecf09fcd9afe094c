const { expo } = require('@xeira/mobile/app.json');

/** The app's own configuration, with its pictures found from this folder. */
const app = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/'));

const mapKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

module.exports = { ...app, plugins: [...app.plugins, ['react-native-maps', mapKeys]] };
