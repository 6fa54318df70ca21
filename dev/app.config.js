const createAppConfig = require("../app.config");

// The development build's native configuration is that of ../app.config.js.
const { name, slug, version, userInterfaceStyle, icon } = createAppConfig();

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["android", "ios", "web"],
  web: { favicon: `../${icon}` },
};
