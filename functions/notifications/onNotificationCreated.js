import { notifications } from '../database.js';
import { deliver } from './deliver.js';

export const run = (services, { params }) =>
  deliver(notifications.doc(params.id), services);
