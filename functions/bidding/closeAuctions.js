import { listings } from '../database.js';
import { CLOSING_GRACE_MS } from '../rules/bidding.js';
import { sweep } from '../sweep.js';
import { closeIfDue } from './close.js';

export const run = ({ clock }) =>
  sweep(
    listings
      .where('status', '==', 'active')
      .where('endsAt', '<=', new Date(clock() - CLOSING_GRACE_MS))
      .orderBy('endsAt')
      .select('endsAt'),
    ({ id }) => closeIfDue(id, clock()),
  );
