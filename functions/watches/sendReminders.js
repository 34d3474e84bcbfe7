import { allWatches } from '../database.js';
import { sweep } from '../sweep.js';
import { reviewWatch } from './reminder.js';

export const run = ({ clock }) =>
  sweep(
    allWatches
      .where('reminderSent', '==', false)
      .where('remindAt', '<=', new Date(clock()))
      .orderBy('remindAt'),
    ({ ref }) => reviewWatch(ref, clock()),
  );
