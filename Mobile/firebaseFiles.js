const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (file) => (existsSync(path.join(__dirname, file)) ? `./${file}` : undefined);

const android = ifPresent('google-services.json');
const ios = ifPresent('GoogleService-Info.plist');

// Firebase's native code fails to build without these files, so it is linked only with both.
module.exports = android && ios ? { android, ios } : null;
