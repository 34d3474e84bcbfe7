import { execa } from 'execa';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../../dev/settings.js';
import { environmentFor, LOOPBACK } from './environment.js';
import { requirePrograms } from './prerequisites.js';

function configFor(ports, host) {
  const names = [
    'auth',
    'firestore',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ];
  const emulators = Object.fromEntries(
    names.map(name => [name, { host, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = ports.firestoreSocket;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/server', runtime: 'nodejs22' },
    emulators: {
      ...emulators,
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Starts the emulators named in `only` and points this process at them. Gives a function that stops
 * them. With `dataFolder`, the data is loaded from there and saved there.
 */
export async function startEmulators({
  ports,
  only,
  host = LOOPBACK,
  dataFolder,
  onLine,
}) {
  requirePrograms('java', 'firebase');
  Object.assign(process.env, environmentFor(ports, host));
  // The CLI takes no path outside its config's folder, so the config is written to the root.
  const config = `firebase.emulator-${ports.hub}.json`;
  writeFileSync(config, JSON.stringify(configFor(ports, host)));

  const options = [
    '--config',
    config,
    '--project',
    PROJECT_ID,
    '--only',
    only.join(),
  ];
  if (dataFolder) options.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder))
    options.push('--import', dataFolder);
  const cli = execa('firebase', ['emulators:start', ...options], {
    all: true,
    buffer: false,
    reject: false,
    // In a group of its own it misses Ctrl-C; a second signal would make it quit without saving.
    detached: true,
    env: {
      FUNCTIONS_EMULATOR_PARALLEL: '8',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  function interrupt() {
    if (!cli.killed) cli.kill('SIGINT');
    rmSync(config, { force: true });
  }
  process.once('exit', interrupt);

  await new Promise((resolve, reject) => {
    let lastLines = [];
    createInterface({ input: cli.all }).on('line', line => {
      lastLines = [...lastLines.slice(-20), line];
      onLine?.(line);
      if (line.includes('All emulators ready')) resolve();
    });
    cli.then(() =>
      reject(
        new Error(`The emulators did not start:\n${lastLines.join('\n')}`),
      ),
    );
  });
  return () => {
    interrupt();
    return cli;
  };
}
