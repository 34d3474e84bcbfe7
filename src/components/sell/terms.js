import { paymentDetailsSchema } from '@klubbslag/functions/rules/contact';
import { problem } from '@klubbslag/functions/rules/fields';
import { findEndProblem } from '@klubbslag/functions/rules/listing';
import { listingSchema } from '@klubbslag/functions/rules/listingSchema';
import { parcelFits, parcelSchema } from '@klubbslag/functions/rules/parcel';
import {
  DETAIL_FIELDS,
  isRemote,
  methodsFor,
  PAYMENT_METHODS,
} from '@klubbslag/functions/rules/payment';
import { yupToFormErrors } from 'formik';

const STEP_FIELDS = {
  photos: ['imageUrls'],
  details: ['title', 'description', 'category', 'condition'],
  format: ['startPrice', 'fixedPrice', 'durationDays', 'endsAt'],
  shipping: ['parcel', 'shipping', 'pickupAllowed', 'pickupArea'],
  payment: ['paymentMethods', ...Object.values(DETAIL_FIELDS)],
};

export const possibleMethods = draft =>
  methodsFor(PAYMENT_METHODS, { pickup: draft.pickupAllowed });

export const neededDetails = draft =>
  possibleMethods(draft)
    .filter(method => isRemote(method) && draft.paymentMethods.includes(method))
    .map(method => DETAIL_FIELDS[method]);

const typedTerms = draft => ({
  ...draft,
  id: draft.editOf?.id ?? draft.id,
  imageUrls: draft.photos.map(({ url, file }) => url ?? file),
  paymentMethods: possibleMethods(draft).filter(method =>
    draft.paymentMethods.includes(method),
  ),
});

const typedDetails = draft =>
  Object.fromEntries(
    neededDetails(draft)
      .filter(name => draft[name].trim())
      .map(name => [name, draft[name]]),
  );

/** What publishListing takes, of a draft without problems. */
export const termsOf = draft =>
  listingSchema.cast(typedTerms(draft), { stripUnknown: true });

/** The payment details that the seller typed into this draft. */
export function detailsOf(draft) {
  const typed = typedDetails(draft);
  return paymentDetailsSchema.pick(Object.keys(typed)).cast(typed);
}

function problemsBy(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

export function findProblems(draft, context) {
  const endProblem =
    draft.format === 'auction' && findEndProblem(draft, context);
  const problems = problemsBy(listingSchema, typedTerms(draft));
  const hasMisfit =
    !problems.parcel &&
    draft.shipping.some(
      rate => !parcelFits(parcelSchema.cast(draft.parcel), rate),
    );
  return {
    ...problems,
    ...(hasMisfit && { shipping: problem('rate_misfit') }),
    ...problemsBy(paymentDetailsSchema, typedDetails(draft)),
    ...(endProblem && { endsAt: problem(endProblem) }),
  };
}

export const problemsOfStep = (problems, step) =>
  Object.fromEntries(
    Object.entries(problems).filter(([name]) =>
      STEP_FIELDS[step].includes(name),
    ),
  );

export const stepsWithProblems = problems =>
  Object.keys(STEP_FIELDS).filter(step =>
    STEP_FIELDS[step].some(name => problems[name]),
  );
