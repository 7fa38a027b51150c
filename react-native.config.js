const { firebaseFiles } = require('./scripts/firebase-files');

// Firebase is linked only where its file exists: on iOS its install and build steps fail without one.
const files = firebaseFiles();
const firebase = { platforms: { ...(!files.ios && { ios: null }), ...(!files.android && { android: null }) } };

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
};
