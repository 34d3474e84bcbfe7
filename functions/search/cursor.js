import { number, object, tuple } from 'yup';
import { documentId, flag } from '../rules/fields.js';
import { Refusal } from '../rules/refusal.js';

const positionSchema = object({
  // The sort value and id of the last entry passed.
  after: tuple([number().required(), documentId()]),
  // The word that the index is asked for.
  lead: number().integer().min(0),
  unfinished: flag(),
  found: flag(),
});

export const writeCursor = position =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor(cursor) {
  if (!cursor) return {};
  try {
    return positionSchema.validateSync(
      JSON.parse(Buffer.from(cursor, 'base64url')),
    );
  } catch {
    throw new Refusal('invalid_input', { field: 'cursor', problem: 'invalid' });
  }
}
