const { require: requireTypeScript } = require('tsx/cjs/api');

const { default: productionConfig } = requireTypeScript('../app.config.ts', __filename);

const { name, slug, scheme, version, orientation, userInterfaceStyle, icon, experiments } =
  productionConfig;

// Expo Go and browsers ignore the native settings and the config plugins.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  icon: `../${icon}`,
  web: { favicon: `../${icon}` },
};
