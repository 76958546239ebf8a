module.exports = require('@roadtill/mobile/createMetroConfig.cjs')(__dirname);
