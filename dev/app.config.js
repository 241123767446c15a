const { expo } = require('../app.json');

const DEV_API_PORT = 4100;

// Native projects are generated from the root, so this root needs no icons or plugins.
module.exports = {
    name: expo.name,
    slug: expo.slug,
    version: expo.version,
    scheme: expo.scheme,
    orientation: expo.orientation,
    userInterfaceStyle: expo.userInterfaceStyle,
    // Expo's a and i keys open the development build by these ids.
    android: { package: expo.android.package },
    ios: { bundleIdentifier: expo.ios.bundleIdentifier },
    platforms: [...expo.platforms, 'web'],
    extra: { apiUrl: `http://${process.env.DEV_HOST ?? '127.0.0.1'}:${DEV_API_PORT}` },
};
