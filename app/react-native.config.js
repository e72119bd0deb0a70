const { firebaseFiles } = require('./firebaseFiles');

const unlinked = { platforms: { ios: null, android: null } };

// Once linked, Crashlytics adds an Xcode build phase that fails when there is no Firebase app.
module.exports = {
  dependencies: firebaseFiles ? {} : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
