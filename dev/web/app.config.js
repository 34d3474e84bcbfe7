module.exports = {
  name: require('../../app.config.js').default.name,
  slug: 'klubbslag',
  scheme: 'klubbslag',
  platforms: ['web'],
};
