const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');
const { getDefaultConfig } = require('@react-native/metro-config');

function settingsIn(name) {
  const file = join(__dirname, name);
  return existsSync(file)
    ? Object.keys(parseEnv(readFileSync(file, 'utf8')))
    : [];
}

// react-native-config builds all of .env into the app, where anyone can read
// it. Every build for either phone passes through here.
const known = settingsIn('.env.example');
const strays = settingsIn('.env').filter(name => !known.includes(name));
if (strays.length > 0) {
  throw new Error(
    `Move ${strays.join(', ')} out of .env: that file is built into the phone app.`,
  );
}

module.exports = getDefaultConfig(__dirname);
