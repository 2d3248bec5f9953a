const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../package.json');

test('the version in package.json has the format major.minor.patch', () => {
  expect(version).toMatch(/^\d+\.\d+\.\d+$/);
});

test.each([
  ['android/app/build.gradle', /(?<=versionName ").*(?=")/g],
  ['ios/Folego.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = ).*(?=;)/g],
])('%s declares the version in package.json', (projectPath, versionPattern) => {
  const project = fs.readFileSync(
    path.join(__dirname, '..', projectPath),
    'utf8'
  );

  expect(new Set(project.match(versionPattern))).toEqual(new Set([version]));
});
