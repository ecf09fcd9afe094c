const { name, slug, version } = require('@xeira/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { favicon: '../apps/mobile/assets/icon.png' },
};
