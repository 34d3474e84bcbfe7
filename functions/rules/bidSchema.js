import {
  documentId,
  INVALID,
  kronor,
  problem,
  record,
  requestId,
  REQUIRED,
  wholeNumber,
} from './fields.js';

const amount = kronor().required(REQUIRED);

export const bidSchema = record({
  listingId: documentId(),
  amount,
  maxAmount: kronor()
    .nullable()
    .test('covers', INVALID, (max, { parent }) => !max || max >= parent.amount),
  requestId: requestId(),
  version: wholeNumber().nullable(),
});

export const bidFormSchema = minimum =>
  record({
    amount: amount.min(minimum, problem('price_too_low', { amount: minimum })),
  });
