const { name, slug, scheme, version } = require('../app.config');

// Native settings are compiled into the development build from the root configuration.
module.exports = { name, slug, scheme, version, platforms: ['android', 'ios', 'web'] };
