const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const files = {
  android: resolve(__dirname, process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json'),
  ios: resolve(__dirname, process.env.GOOGLE_SERVICES_PLIST ?? 'GoogleService-Info.plist'),
};

/** Null unless both exist: Firebase's plugins and build scripts fail without them. */
exports.firebaseFiles = Object.values(files).every(file => existsSync(file)) ? files : null;
