import getPort from 'get-port';
import { PORTS, PROJECT_ID } from '../../dev/settings.js';

export const LOOPBACK = '127.0.0.1';

// Left to themselves, these tools call outside hosts.
export const STAY_LOCAL = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // Where the Firebase CLI looks for its message of the day, which it has no switch for.
  FIREBASE_REALTIME_URL: 'data:,',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Ports of their own let the tests run beside `npm run dev`. */
export async function freePorts() {
  const ports = {};
  for (const name of Object.keys(PORTS))
    ports[name] = await getPort({ host: LOOPBACK });
  return ports;
}

/** The settings that point server code at the emulators and the stand-ins. */
export const environmentFor = (ports, host = LOOPBACK) => ({
  ...STAY_LOCAL,
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  IMAGE_URL_PREFIXES: `http://${host}:${ports.standIns}/media/,file:///`,
  SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
  MAIL_FROM: 'Klubbslag <no-reply@example.test>',
  STAND_INS_URL: `http://${host}:${ports.standIns}`,
  KLUBBSLAG_PORTS: JSON.stringify(ports),
});
