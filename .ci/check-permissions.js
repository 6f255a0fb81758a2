// Fails unless the generated iOS and Android projects ask for exactly the permissions that we use.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV, root, runStep } from '../scripts/steps.js';

const ANDROID = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'READ_CONTACTS',
];
const IOS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const frontend = join(root, 'frontend');
const npx = (cwd, ...args) =>
  execFileSync('npx', args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENV, CI: '1' },
  });

function permissionsIn(manifest) {
  const tags = readFileSync(manifest, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1],
    isBlocked: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges these into the app's own manifest. */
function libraryManifests() {
  const autolink = (command) =>
    JSON.parse(
      npx(frontend, 'expo-modules-autolinking', command, '--platform', 'android', '--json'),
    );
  const folders = [
    ...autolink('resolve').modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(autolink('react-native-config').dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ];
  return folders
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

function checkAndroid(project) {
  const manifest = join(project, 'android/app/src/main/AndroidManifest.xml');
  const permissions = [manifest, ...libraryManifests()].flatMap(permissionsIn);
  const asked = new Set(permissions.map(({ name }) => name));
  for (const { name, isBlocked } of permissions) if (isBlocked) asked.delete(name);
  assert.deepEqual([...asked].sort(), ANDROID);
  assert.match(readFileSync(manifest, 'utf8'), /android:scheme="porescore"/);
  console.log(`Android asks for ${ANDROID.join(', ')}`);
}

function checkIos(project) {
  const plist = readFileSync(join(project, 'ios/PoreScore/Info.plist'), 'utf8');
  const purposes = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(purposes.map(([, key]) => key).sort(), IOS);
  for (const [, key, text] of purposes) {
    assert.match(text, /^Pore Score /, `${key} needs a text of our own in app.json.`);
  }
  assert.match(plist, /<string>porescore<\/string>/);
  console.log(`iOS asks for ${IOS.join(', ')}`);
}

runStep('assets');
// Prebuild rewrites package.json, so it runs on a copy. Inside the checkout it finds node_modules.
mkdirSync(join(frontend, '.cache'), { recursive: true });
const copy = mkdtempSync(join(frontend, '.cache/prebuild-'));
try {
  for (const name of ['app.json', 'package.json', 'generated', 'modules', 'plugins']) {
    cpSync(join(frontend, name), join(copy, name), { recursive: true });
  }
  npx(copy, 'expo', 'prebuild', '--no-install');
  checkAndroid(copy);
  checkIos(copy);
} finally {
  rmSync(copy, { recursive: true });
}
