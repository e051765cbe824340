const hasFirebase = Boolean(process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST);
const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native modules fail at start-up without Google's configuration files.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
