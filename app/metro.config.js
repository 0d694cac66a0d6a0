const { getDefaultConfig } = require('expo/metro-config');
const { writeEncoderPage } = require('./scripts/buildEncoderPage');

writeEncoderPage();

module.exports = getDefaultConfig(__dirname);
