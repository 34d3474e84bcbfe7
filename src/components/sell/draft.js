// A draft is the listing form as typed. This module starts one; terms.js reads one.

export const STEPS = [
  'photos',
  'details',
  'format',
  'shipping',
  'payment',
  'preview',
];

const DEFAULT_DAYS = 7;

export const typedParcel = parcel =>
  Object.fromEntries(
    ['weightG', 'lengthCm', 'widthCm', 'heightCm'].map(name => [
      name,
      String(parcel?.[name] ?? '').replace('.', ','),
    ]),
  );

const BLANK = {
  step: STEPS[0],
  // Each is { id, file, url }: `file` is its name on the phone, `url` is set once it is uploaded.
  photos: [],
  title: '',
  description: '',
  category: null,
  condition: null,
  format: 'auction',
  startPrice: '',
  fixedPrice: '',
  durationDays: DEFAULT_DAYS,
  endsAt: null,
  parcel: typedParcel(),
  shipping: [],
  pickupAllowed: false,
  pickupArea: '',
  paymentMethods: [],
  swishNumber: '',
  bankAccount: '',
  // The { id, version } of the listing that this draft changes, if any.
  editOf: null,
  // The last differing terms sent to the server, which may have published them without answering.
  sentTerms: [],
};

const copyOf = listing => ({
  photos: listing.images.map(({ url, position }) => ({
    id: `${listing.id}-${position}`,
    url,
  })),
  title: listing.title,
  description: [
    listing.description,
    ...listing.additions.map(({ text }) => text),
  ]
    .filter(Boolean)
    .join('\n\n'),
  category: listing.category,
  condition: listing.condition,
  format: listing.format,
  startPrice: String(listing.startPrice ?? ''),
  fixedPrice: String(listing.fixedPrice ?? ''),
  parcel: typedParcel(listing.parcel),
  shipping: listing.shippingOptions,
  pickupAllowed: listing.pickupAllowed,
  pickupArea: listing.pickupArea ?? '',
  paymentMethods: listing.paymentMethods,
});

const PURPOSES = {
  similar: () => ({ photos: [] }),
  relist: () => ({ step: 'preview' }),
  edit: ({ id, version, endsAt }) => ({
    editOf: { id, version },
    ...(endsAt && { endsAt, durationDays: null }),
  }),
};

export const draftFromListing = (id, listing, purpose) => ({
  ...BLANK,
  id,
  ...copyOf(listing),
  ...PURPOSES[purpose]?.(listing),
});

export const newDraft = (id, lastChoices, settings) => ({
  ...BLANK,
  ...lastChoices,
  id,
  paymentMethods: lastChoices.paymentMethods ?? settings?.paymentMethods ?? [],
});

export const choicesOf = ({
  parcel,
  shipping,
  pickupAllowed,
  pickupArea,
  paymentMethods,
}) => ({
  parcel,
  shipping,
  pickupAllowed,
  pickupArea,
  paymentMethods,
});
