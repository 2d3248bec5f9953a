const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const VALID_SETTINGS =
  'API_URL=https://api.example.com\r\nSUPPORT_URL=tel:08000000000\r\nAPP_STORE_URL=https://store.example.com/id1\r\n';
const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'folego-settings-'));

afterAll(() => fs.rmSync(directory, { recursive: true }));

function checkFile(settingsPath, platform = 'ios') {
  return spawnSync(
    process.execPath,
    [path.join(__dirname, 'checkReleaseSettings.js'), platform],
    {
      env: { ENVFILE: settingsPath },
      encoding: 'utf8',
    }
  );
}

function checkOverride(name, value, platform) {
  const settingsPath = path.join(directory, '.env');
  fs.writeFileSync(settingsPath, `${VALID_SETTINGS}${name}=${value}\n`);
  return checkFile(settingsPath, platform);
}

test.each([
  ['API_URL', 'https://example.com:8443/folego/v1'],
  ['SUPPORT_URL', 'https://example.com/ajuda?origem=app#contato'],
  ['SUPPORT_URL', 'mailto:suporte@example.com'],
])('%s=%s passes', (name, value) => {
  expect(checkOverride(name, value)).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'https://api.example.com/'],
  ['API_URL', 'https://api.example.com:port'],
  ['API_URL', 'https://user:secret@api.example.com'],
  ['API_URL', 'https://api.example.com # production'],
  ['SUPPORT_URL', 'suporte@example.com'],
  ['APP_STORE_URL', 'id1'],
])('%s=%s fails and names the setting', (name, value) => {
  expect(checkOverride(name, value)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name} must be`),
  });
});

test('an empty APP_STORE_URL passes for android', () => {
  expect(checkOverride('APP_STORE_URL', '', 'android').status).toBe(0);
});

test('an unedited .env.example fails for every setting', () => {
  expect(checkFile('.env.example')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /API_URL must be.*SUPPORT_URL must be.*APP_STORE_URL must be/s
    ),
  });
});

test('a missing settings file fails and names .env.example', () => {
  expect(checkFile(path.join(directory, 'missing'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('app/.env.example'),
  });
});
