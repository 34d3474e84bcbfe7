import { execa } from 'execa';
import express from 'express';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { startBackend } from '../../../dev/backend.js';
import { freePorts, LOOPBACK, STAY_LOCAL } from '../../emulator/environment.js';

const FOLDER = resolve('.local/e2e');

/** Serves a production build of dev/web, on an empty backend. Gives a function that stops both. */
export default async function startStack() {
  await rm(FOLDER, { recursive: true, force: true });
  const ports = await freePorts();
  const root = `${FOLDER}/web`;
  const [stopBackend] = await Promise.all([
    startBackend({ ports, folder: FOLDER }),
    execa(
      'expo',
      ['export', '--platform', 'web', '--output-dir', root, 'dev/web'],
      {
        preferLocal: true,
        env: { ...STAY_LOCAL, EXPO_UNSTABLE_HEADLESS: '1' },
      },
    ),
  ]);
  const site = express()
    .use(express.static(root), (_, response) =>
      response.sendFile('index.html', { root }),
    )
    .listen(ports.app, LOOPBACK);

  return async () => {
    site.close().closeAllConnections();
    await stopBackend();
  };
}
