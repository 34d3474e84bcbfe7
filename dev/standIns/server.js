import cors from 'cors';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { WebSocketServer } from 'ws';

/** Stands in for a media vendor and a push vendor, and shows the mail and pushes sent. */
export async function startStandInServer({ host, port, mediaFolder, inbox }) {
  await mkdir(mediaFolder, { recursive: true });
  const app = express().use(
    cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }),
  );
  const server = app.listen(port, host);
  const devices = new WebSocketServer({ server });
  const pushes = [];

  app.use(
    '/media',
    express.static(resolve(mediaFolder), { immutable: true, maxAge: '1y' }),
  );
  app.post(
    '/uploads',
    express.raw({ type: ['image/jpeg', 'image/png'], limit: '15mb' }),
    async (request, response) => {
      const name = `${randomUUID()}.${request.is('png', 'jpeg')}`;
      await writeFile(resolve(mediaFolder, name), request.body);
      response.send(`http://${host}:${port}/media/${name}`);
    },
  );
  app.delete('/media/:name', async (request, response) => {
    await rm(resolve(mediaFolder, basename(request.params.name)), {
      force: true,
    });
    response.end();
  });

  app.post('/pushes', express.json(), ({ body }, response) => {
    pushes.push(body);
    for (const device of devices.clients) {
      if (device.protocol === body.payload.token)
        device.send(JSON.stringify(body.payload));
    }
    response.end();
  });
  app.get('/pushes', (_, response) => response.json(pushes));
  app.get('/mail', (_, response) => response.json(inbox));

  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
