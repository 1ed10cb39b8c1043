const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const SETTING_PREFIX = 'TIDELANE_';
const ENV_FILE_PATH = path.join(__dirname, '..', '.env');

/** Returns the `TIDELANE_*` variables of `envFilePath`, overridden by those of `environment`. */
function readSettings(envFilePath = ENV_FILE_PATH, environment = process.env) {
  const fileVariables = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const variables = Object.entries({ ...fileVariables, ...environment });
  return Object.fromEntries(variables.filter(([name]) => name.startsWith(SETTING_PREFIX)));
}

module.exports = { SETTING_PREFIX, readSettings };
