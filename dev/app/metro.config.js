module.exports = require("@lidlift/mobile/metro.config");
