// npm run dev, and with the argument "phone", npm run dev:phone.
import { execa } from 'execa';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from '../test/emulator/environment.js';
import { requireFreePorts } from '../test/emulator/prerequisites.js';
import { startBackend } from './backend.js';
import { PORTS } from './settings.js';

const SCHEDULE_MS = 15_000;

const forPhone = process.argv[2] === 'phone';
const host = (forPhone && process.env.DEV_HOST) || LOOPBACK;
// Photo addresses hold the host, so each host has its own market.
const folder = `.local/${host}`;

const stopping = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => stopping.abort());

function startExpo() {
  const target = forPhone
    ? ['dev/phone', '--dev-client', '--scheme', 'klubbslag']
    : ['dev/web', '--web'];
  return execa(
    'expo',
    [
      'start',
      ...target,
      '--port',
      String(PORTS.app),
      host === LOOPBACK ? '--localhost' : '--lan',
    ],
    {
      preferLocal: true,
      reject: false,
      cancelSignal: stopping.signal,
      stdio: forPhone ? 'inherit' : ['ignore', 'ignore', 'inherit'],
      env: {
        BROWSER: 'none',
        NODE_OPTIONS: '--dns-result-order=ipv4first',
        EXPO_UNSTABLE_HEADLESS: forPhone ? '0' : '1',
      },
    },
  ).finally(() => stopping.abort());
}

async function announce() {
  const app = `http://${host}:${PORTS.app}`;
  while (
    !stopping.signal.aborted &&
    !(await fetch(`${app}/status`).catch(() => null))
  )
    await sleep(250);
  if (stopping.signal.aborted) return;
  console.log(
    `\nKlubbslag is running at ${forPhone ? app : `http://localhost:${PORTS.app}/phone.html`}`,
  );
  console.log(
    `The server logs to ${folder}/emulators.log. Ctrl-C stops everything and keeps the data.`,
  );
}

// The emulator does not run scheduled functions.
async function runSchedule() {
  const { default: functions } = await import('./server/index.js');
  const jobs = [
    functions.closeAuctions,
    functions.sendReminders,
    functions.retryNotifications,
  ];
  while (!stopping.signal.aborted) {
    await Promise.all(jobs.map(job => job.run().catch(console.error)));
    await sleep(SCHEDULE_MS, null, { signal: stopping.signal }).catch(() => {});
  }
}

await requireFreePorts(PORTS, host);
const stopBackend = await startBackend({
  ports: PORTS,
  host,
  folder,
  keepsData: true,
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
});
const expo = startExpo();
const { seedIfEmpty } = await import('./seed/index.js');
await seedIfEmpty();
await announce();
await runSchedule();

console.log('Saving the data…');
await Promise.all([expo, stopBackend()]);
process.exit();
