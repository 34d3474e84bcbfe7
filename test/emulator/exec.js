// node test/emulator/exec.js <command>: runs a command with Auth and Firestore emulators of its own.
import { execa } from 'execa';
import { freePorts } from './environment.js';
import { startEmulators } from './start.js';

process.on('SIGINT', () => process.exit(130));

const [command, ...options] = process.argv.slice(2);
const stop = await startEmulators({
  ports: await freePorts(),
  only: ['auth', 'firestore'],
});
const { failed } = await execa(command, options, {
  stdio: 'inherit',
  reject: false,
});
await stop();
process.exit(failed ? 1 : 0);
