// Expo compiles only the config file itself, so tsx is registered to load the root's TypeScript.
require('tsx/cjs');

const rootConfig = require('../app.config.ts').default;

module.exports = {
  ...rootConfig,
  icon: '../assets/icon.png',
  android: {
    ...rootConfig.android,
    adaptiveIcon: {
      ...rootConfig.android.adaptiveIcon,
      foregroundImage: '../assets/adaptive-icon.png',
    },
  },
  web: { ...rootConfig.web, favicon: '../assets/favicon.png' },
  // Route types are generated from the root project, which holds the routes.
  experiments: { ...rootConfig.experiments, typedRoutes: false },
};
