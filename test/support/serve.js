// A server process for startServer: the real onCall exports of a module, mounted side by side.
import express from 'express';

const { functions, statistics } = await import(process.argv[2]);
const app = express().use(express.json({ limit: '10mb' }));
for (const [name, handler] of Object.entries(functions)) {
  app.post(
    `/${name}`,
    handler.__endpoint.callableTrigger
      ? handler
      : async (_, response) => response.json({ result: await handler.run() }),
  );
}
app.post('/statistics', (_, response) =>
  response.json({ result: statistics() }),
);

const server = app.listen(0, '127.0.0.1', 1024, () =>
  process.send(server.address().port),
);
server.keepAliveTimeout = 0;
process.on('disconnect', () => process.exit());
