import { users } from '../database.js';
import { reviewWatch } from './reminder.js';

export const run = ({ clock }, { params }) =>
  reviewWatch(
    users.doc(params.uid).collection('watches').doc(params.id),
    clock(),
  );
