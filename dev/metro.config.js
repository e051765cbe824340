module.exports = require('../metro.base').createMetroConfig(__dirname);
