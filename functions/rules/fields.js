// The building blocks of every schema. Messages are codes, which the app translates.
import { boolean, mixed, number, object, string } from 'yup';
import { LIMITS } from './limits.js';
import { cleanText, readKronor } from './typed.js';

export const problem = (code, values) => ({ code, ...values });

export const REQUIRED = problem('required');
export const INVALID = problem('invalid');

export const record = fields => object(fields).typeError(INVALID);

export const flag = () =>
  boolean()
    .transform((_, given) => given ?? false)
    .typeError(INVALID)
    .default(false);

export const wholeNumber = () =>
  number().strict().typeError(INVALID).integer(INVALID);

export const choice = options => mixed().nullable().oneOf(options, INVALID);

export const requiredChoice = options =>
  choice(options).required(problem('choose'));

export const text = ({ min = 0, max, multiline }) =>
  string()
    .transform((_, typed) =>
      typeof typed === 'string'
        ? cleanText(typed, { multiline })
        : (typed ?? ''),
    )
    .typeError(INVALID)
    .default('')
    .test(
      'min',
      problem('too_short', { min }),
      value => !value || value.length >= min,
    )
    .max(max, problem('too_long', { max }));

export const documentId = () =>
  string()
    .strict()
    .typeError(INVALID)
    .required(REQUIRED)
    .matches(/^[a-z\d][\w-]{0,199}$/i, { message: INVALID });

export const requestId = () => text({ max: 128 }).required(REQUIRED);

export const imageUrl = () => text({ max: 2000 }).required(REQUIRED);

/** A number, or text that `read` makes one of. */
export const typedNumber = read =>
  number()
    .transform((_, typed) => {
      if (typeof typed !== 'string') return typed;
      return typed.trim() ? (read(typed).value ?? NaN) : undefined;
    })
    .typeError(({ originalValue }) =>
      typeof originalValue === 'string'
        ? problem(read(originalValue).problem)
        : INVALID,
    );

export const kronor = () =>
  typedNumber(readKronor)
    .integer(problem('whole_kronor'))
    .min(1, problem('price_too_low', { amount: 1 }))
    .max(LIMITS.price, problem('price_too_high', { amount: LIMITS.price }));

/** For `when`: a field that the other choices make irrelevant is dropped unchecked. */
export const ignored = () => mixed().nullable().strip();
