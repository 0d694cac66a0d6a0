const { writeEncoderPage } = require('@runback/app/scripts/buildEncoderPage');
const { getDefaultConfig } = require('expo/metro-config');

writeEncoderPage();

module.exports = getDefaultConfig(__dirname);
