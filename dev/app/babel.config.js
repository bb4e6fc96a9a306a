module.exports = require('@tornado/mobile/babel.config.js');
