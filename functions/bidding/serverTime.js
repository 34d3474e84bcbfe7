import { record } from '../rules/fields.js';

export const schema = record({});

export const run = (_, { now }) => ({ now });
