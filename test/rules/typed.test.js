import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addressSchema,
  paymentDetailsSchema,
  readBankAccount,
} from '../../functions/rules/contact.js';
import { kronor, text } from '../../functions/rules/fields.js';
import { formatKronor } from '../../functions/rules/money.js';
import { parcelFits, parcelSchema } from '../../functions/rules/parcel.js';

function outcome(schema, typed) {
  try {
    return schema.validateSync(typed);
  } catch (error) {
    return error.errors[0].code;
  }
}

/** Each case is the expected value or problem, and then the ways to type it. */
const reads = (name, schema, cases) =>
  test(`${name} as people type them`, () => {
    for (const [expected, ...forms] of cases) {
      for (const typed of forms)
        assert.equal(outcome(schema, typed), expected, JSON.stringify(typed));
    }
  });

reads('amounts', kronor(), [
  [
    1200,
    1200,
    '1200',
    ' 1 200 ',
    '1\u00a0200\u00a0kr',
    '1\u202f200',
    '1200kr',
    '1200 Kr.',
    '1200:-',
    '1200 :–',
    '1200,-',
    '1200 SEK',
    'kr 1200',
    '1 200,00 kr',
    '1200.0',
    '1200 kronor',
    '1200:- kr',
  ],
  ['ambiguous_number', '1,200', '1.200', '1,200,000', '1.200,00'],
  ['whole_kronor', '99,50', '99.5', 99.5],
  ['not_a_number', '100abc', '1e3', '0x10', '12 00', '-5', 'kr', '2k'],
  ['price_too_low', '0', -1],
  ['price_too_high', '10 000 001'],
  ['invalid', true, [5], {}],
]);

reads('weights', parcelSchema.fields.weightG, [
  [1500, '1500', '1 500 g', '1500gram', '1,5 kg', '1.5KG', '15 hg'],
  ['whole_grams', '1,5'],
  ['ambiguous_number', '1,500'],
  ['required', '', '  '],
]);

reads('lengths', parcelSchema.fields.lengthCm, [
  [12.5, '12,5', '12.5', '12,5 cm', '125 mm', '0,125 m'],
  ['not_positive', '0'],
  ['not_a_number', '12x5'],
]);

reads('mobile numbers', paymentDetailsSchema.fields.swishNumber, [
  [
    '+46701234567',
    '070-123 45 67',
    '0701234567',
    '+46 70 123 45 67',
    '+46 (0)70-123 45 67',
    '0046701234567',
    '46701234567',
    '070–123 45 67',
    '\u202a070-123 45 67\u202c',
  ],
  ['not_a_mobile_number', '08-123 456 78', '070-123 45', 'ring 0701234567'],
  ['', '', null],
]);

reads('bank accounts', paymentDetailsSchema.fields.bankAccount, [
  ['5000 1234560', '50001234560', '5000-12 345 60', '5000, 123 456-0'],
  [
    'not_a_bank_account',
    '5000 1234561',
    '0000 1234567',
    '5000',
    'SE45 5000 0000 0583 9825 7466',
  ],
]);

reads('postal codes', addressSchema.fields.postalCode, [
  ['114 55', '11455', '114 55', '114-55', 'SE-114 55', ' 114\u00a055 '],
  ['not_a_postal_code', '1145', '01455', 'abcde'],
]);

reads('names', text({ max: 12 }), [
  [
    'Åsa Öst',
    ' Åsa  Öst\n',
    'A\u030asa O\u0308st',
    '\ufeffÅsa\u202e Öst\0',
    'Åsa Öst\ud83d',
  ],
  ['<b>Åsa</b>🙂', '<b>Åsa</b>🙂'],
  ['too_long', 'x'.repeat(13)],
  ['invalid', 12, {}],
]);

test('an account is shown back with its bank', () => {
  assert.deepEqual(readBankAccount('5000-1234560'), {
    number: '5000 1234560',
    bank: 'SEB',
    verified: true,
  });
});

test('an amount as the app shows it reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10_000_000 }),
      amount => kronor().cast(formatKronor(amount)) === amount,
    ),
    { seed: 2027 },
  );
});

test('a parcel fits by its longest side, whichever that is, and by its sum', () => {
  const rate = { maxWeightG: 2000, maxLengthCm: 60, maxSumCm: 90 };
  const fits = (weightG, lengthCm, widthCm, heightCm) =>
    parcelFits({ weightG, lengthCm, widthCm, heightCm }, rate);
  assert.deepEqual(
    [
      fits(2000, 60, 20, 10),
      fits(1, 59.7, 20.1, 10.2),
      fits(2001, 1, 1, 1),
      fits(1, 1, 1, 61),
      fits(1, 40, 40, 11),
    ],
    [true, true, false, false, false],
  );
});
