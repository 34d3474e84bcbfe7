import { notifications } from '../database.js';
import { sweep } from '../sweep.js';
import { deliver } from './deliver.js';

export const run = services =>
  sweep(
    notifications
      .where('dueAt', '<=', new Date(services.clock()))
      .orderBy('dueAt'),
    ({ ref }) => deliver(ref, services),
  );
