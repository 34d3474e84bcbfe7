import { execa } from 'execa';
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { STAY_LOCAL } from '../emulator/environment.js';

const MOST_ANDROID_BYTES = 7_000_000;
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE =
  process.platform === 'linux' && process.arch === 'arm64'
    ? ['--no-bytecode']
    : [];

const expo = (...options) =>
  execa('expo', options, {
    preferLocal: true,
    env: { ...STAY_LOCAL, EXPO_UNSTABLE_HEADLESS: '1' },
  });
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

async function exportBundle(platform, project) {
  const folder = resolve('.local/export');
  await expo(
    'export',
    '--platform',
    platform,
    '--source-maps',
    ...BYTECODE,
    '--output-dir',
    folder,
    project,
  );
  const bundle = `${folder}/${readJson(`${folder}/metadata.json`).fileMetadata[platform].bundle}`;
  const sources = readJson(`${bundle}.map`).sources.filter(
    path => !path.includes('node_modules'),
  );
  return {
    size: statSync(bundle).size,
    sources,
    tooling: sources.filter(path => /(^|\/)(dev|test|bench)\//.test(path)),
  };
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle holds no tooling, and stays under 7 MB`, async t => {
    const { size, sources, tooling } = await exportBundle(platform, '.');
    t.diagnostic(`${(size / 1e6).toFixed(2)} MB`);
    assert.ok(
      sources.some(path => path.endsWith('src/device/googleSignIn.js')),
    );
    assert.deepEqual(tooling, []);
    assert.ok(size < MOST_ANDROID_BYTES);
  });
}

test("the development client's entry point bundles", async () => {
  const { sources } = await exportBundle('android', 'dev/phone');
  assert.ok(sources.some(path => path.endsWith('AccountChooser.js')));
});

test('the config plugins give both platforms their schemes and permissions', async () => {
  const { ios, android } = JSON.parse(
    (await expo('config', '--type', 'introspect', '--json')).stdout,
  )._internal.modResults;
  assert.deepEqual(
    ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.slice(0, 2),
    ['klubbslag', 'se.klubbslag.app'],
  );
  for (const key of Object.keys(readJson('src/locales/sv/native.json').ios))
    assert.ok(ios.infoPlist[key], key);
  for (const entry of [
    '"android:scheme":"se.klubbslag.app"',
    'android.permission.CAMERA',
    '"android:value":"trades"',
  ]) {
    assert.ok(JSON.stringify(android.manifest).includes(entry), entry);
  }
});
