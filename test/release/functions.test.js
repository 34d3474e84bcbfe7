import { execa } from 'execa';
import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createFunctions } from '../../functions/createFunctions.js';

// Calls load their modules on first use, so every module is loaded here.
const PROBE = `
  import { readdirSync } from 'node:fs';
  const own = readdirSync('.', { recursive: true }).filter(path => /^(?!node_modules).*(?<!loadRates)[.]js$/.test(path));
  for (const path of own) await import('./' + path);
  const exported = Object.entries(await import('./index.js'));
  console.log(JSON.stringify(Object.fromEntries(exported.map(([name, each]) => [name, each.__endpoint]))));
`;

test('functions/ installs and loads by itself, and every function has its limits', async t => {
  const cwd = await mkdtemp(join(tmpdir(), 'klubbslag-'));
  t.after(() => rm(cwd, { recursive: true }));
  await cp('functions', cwd, { recursive: true });
  await execa('npm', ['install', '--no-audit', '--no-fund'], {
    cwd,
    env: { npm_config_engine_strict: 'false' },
  });
  const { stdout } = await execa(
    'node',
    ['--input-type=module', '--eval', PROBE],
    {
      cwd,
      env: { GCLOUD_PROJECT: 'demo-probe', METADATA_SERVER_DETECTION: 'none' },
    },
  );

  const endpoints = JSON.parse(stdout);
  assert.deepEqual(
    Object.keys(endpoints),
    Object.keys(createFunctions({ mail: {} })).sort(),
  );
  for (const [
    name,
    { region, timeoutSeconds, concurrency, maxInstances },
  ] of Object.entries(endpoints)) {
    assert.ok(
      region[0] === 'europe-west1' &&
        timeoutSeconds > 0 &&
        concurrency > 0 &&
        maxInstances > 0,
      name,
    );
  }
  assert.deepEqual(
    [endpoints.placeBid.minInstances, endpoints.placeBid.concurrency],
    [1, 250],
  );
  assert.deepEqual(endpoints.onNotificationCreated.secretEnvironmentVariables, [
    { key: 'SMTP_URL' },
  ]);
});
