import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { LOOPBACK } from '../test/emulator/environment.js';
import { startEmulators } from '../test/emulator/start.js';
import { startMailServer } from './standIns/mailServer.js';
import { startStandInServer } from './standIns/server.js';

/** Everything behind the app: emulators, stand-ins and the rate table. Gives a function that stops it. */
export async function startBackend({
  ports,
  folder,
  host = LOOPBACK,
  keepsData,
  onMail,
}) {
  await mkdir(folder, { recursive: true });
  const log = createWriteStream(`${folder}/emulators.log`);
  const mail = await startMailServer(ports.smtp, onMail);
  const stopStandIns = await startStandInServer({
    host,
    port: ports.standIns,
    mediaFolder: `${folder}/media`,
    inbox: mail.inbox,
  });
  const stopEmulators = await startEmulators({
    ports,
    host,
    only: ['auth', 'firestore', 'functions'],
    dataFolder: keepsData && `${folder}/data`,
    onLine: line => log.write(`${line}\n`),
  });
  // Server code reads its settings as it loads, so it is imported once they are in place.
  await import('../functions/shipping/loadRates.js');

  return async () => {
    await stopEmulators();
    stopStandIns();
    mail.stop();
  };
}
