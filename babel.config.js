// Jest's configuration. Metro reads app/babel.config.js.
module.exports = require('./app/babel.config');
