// Gradle and Xcode run this in release builds, because react-native-config
// builds successfully with a missing or invalid settings file.
// Usage: node checkReleaseSettings.js [android|ios]. The default is both platforms.
const fs = require('node:fs');
const path = require('node:path');

const SETTING_RULES = [
  {
    name: 'API_URL',
    pattern: /^https:\/\/[\w.:-]+(\/[\w.~-]+)*$/,
    expected: 'an https:// URL with no credentials, query or trailing slash',
  },
  {
    name: 'SUPPORT_URL',
    pattern: /^(https:\/\/|mailto:|tel:)[^\s"'\\]+$/,
    expected: 'an https:, mailto: or tel: URL',
  },
  {
    name: 'APP_STORE_URL',
    pattern: /^https:\/\/[^\s"'\\]+$/,
    expected: 'an https:// URL',
    isIosOnly: true,
  },
];

/** Unlike Node's parser, react-native-config keeps an inline comment in the value. */
function readSetting(lines, name) {
  const prefix = `${name}=`;
  const assignment = lines.findLast((line) => line.startsWith(prefix));
  return assignment?.slice(prefix.length) ?? '';
}

function findErrors(settingsPath, platform) {
  if (!fs.existsSync(settingsPath)) {
    return ['file not found; create it from app/.env.example'];
  }
  const lines = fs.readFileSync(settingsPath, 'utf8').split(/\r?\n/);
  return SETTING_RULES.flatMap(({ name, pattern, expected, isIosOnly }) => {
    if (isIosOnly && platform === 'android') return [];
    const value = readSetting(lines, name);
    return pattern.test(value) && URL.canParse(value)
      ? []
      : [`${name} must be ${expected}, unquoted; received '${value}'`];
  });
}

const settingsPath = path.resolve(
  __dirname,
  '..',
  process.env.ENVFILE || '.env'
);
for (const error of findErrors(settingsPath, process.argv[2])) {
  console.error(`error: ${settingsPath}: ${error}`);
  process.exitCode = 1;
}
