import { requirePrograms } from '../../emulator/prerequisites.js';

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? requirePrograms('chromium')[0],
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
