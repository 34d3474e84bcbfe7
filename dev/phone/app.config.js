// The native client is built from the repository's root, so only its identity is needed here.
const { name, slug, scheme } = require('../../app.config.js').default;

module.exports = { name, slug, scheme, platforms: ['ios', 'android'] };
