// CommonJS, so that build scripts can read it too. iOS wants it declared as `_playcounter._tcp`.
module.exports = { SERVICE_TYPE: "playcounter" };
