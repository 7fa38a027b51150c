const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** @param {string} name */
function ifPresent(name) {
  return existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined;
}

/** Firebase's configuration file for each platform that has one in the project's root. */
exports.firebaseFiles = () => ({
  ios: ifPresent('GoogleService-Info.plist'),
  android: ifPresent('google-services.json'),
});
