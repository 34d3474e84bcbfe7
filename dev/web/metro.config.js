module.exports = require('../app/metro.cjs')(__dirname);
