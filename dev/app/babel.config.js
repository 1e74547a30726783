module.exports = require("@lidlift/mobile/babel.config");
