import { fork } from 'node:child_process';
import { once } from 'node:events';

const encode = part => Buffer.from(JSON.stringify(part)).toString('base64url');

/** Against the Auth emulator, the Admin SDK takes an unsigned token of a user that exists. */
function tokenFor({ uid, email }) {
  const project = process.env.GCLOUD_PROJECT;
  const iat = Math.floor(Date.now() / 1000);
  const claims = {
    sub: uid,
    email,
    aud: project,
    iss: `https://securetoken.google.com/${project}`,
    iat,
    auth_time: iat,
    exp: iat + 3600,
  };
  return `${encode({ alg: 'none', typ: 'JWT' })}.${encode(claims)}.`;
}

/** One function instance, in a process of its own. `call` gives { result } or { error }. */
export async function startServer(
  module = new URL('functions.js', import.meta.url),
) {
  const child = fork(new URL('serve.js', import.meta.url), [module.href], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const gone = new AbortController();
  child.once('exit', () => gone.abort(`${module} did not load`));
  const [port] = await once(child, 'message', { signal: gone.signal });
  return {
    async call(name, data, user) {
      const response = await fetch(`http://127.0.0.1:${port}/${name}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(user && {
            authorization: `Bearer ${user.token ?? tokenFor(user)}`,
          }),
        },
        body: JSON.stringify({ data: data ?? null }),
      });
      return response.json();
    },
    async result(name, ...request) {
      const { result, error } = await this.call(name, ...request);
      if (error) throw new Error(`${name}: ${error.message}`);
      return result;
    },
    kill: () => child.kill('SIGKILL'),
  };
}
