import getPort from 'get-port';
import which from 'which';

const PROGRAMS = {
  java: 'Java 17 or later',
  firebase: 'the Firebase CLI (firebase-tools 14)',
  chromium: 'Chromium (or set CHROMIUM to its path)',
};

function stop(message) {
  console.error(message);
  process.exit(1);
}

/** Gives the programs' paths. */
export const requirePrograms = (...names) =>
  names.map(
    name =>
      which.sync(name, { nothrow: true }) ??
      stop(`"${name}" is not on the PATH. Install ${PROGRAMS[name]}.`),
  );

export async function requireFreePorts(ports, host) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port, host })) !== port)
      stop(
        `Port ${port} (${name}) is in use. Stop what is using it and try again.`,
      );
  }
}
