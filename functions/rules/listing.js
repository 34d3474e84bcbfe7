import { LIMITS } from './limits.js';
import { fittingRates } from './parcel.js';
import { DAY, HOUR } from './time.js';

/** When an auction that started at `startedAt` may end. An edit leaves bidders at least an hour. */
export const endWindow = (startedAt, now) => ({
  earliest: Math.max(startedAt + LIMITS.auctionDays.min * DAY, now + HOUR),
  latest: startedAt + LIMITS.auctionDays.max * DAY,
});

export const chosenEnd = ({ durationDays, endsAt }, startedAt) =>
  durationDays ? startedAt + durationDays * DAY : endsAt;

/** `published` is the listing under edit, if any. */
export const auctionStart = ({ now, published }) =>
  published?.auctionStartedAt ?? now;

export function findEndProblem(terms, { now, published }) {
  const startedAt = auctionStart({ now, published });
  const end = chosenEnd(terms, startedAt);
  if (published && end === published.endsAt) return null;
  const { earliest, latest } = endWindow(startedAt, now);
  if (end < earliest) return 'end_too_soon';
  return end > latest ? 'end_too_late' : null;
}

/** What a list shows of a listing. */
export const cardOf = listing => ({
  id: listing.id,
  sellerId: listing.sellerId,
  title: listing.title,
  imageUrl: listing.images[0]?.url ?? null,
  format: listing.format,
  currentPrice: listing.currentPrice,
  bidCount: listing.bidCount,
  endsAt: listing.endsAt,
});

/** The seller's checked terms as a listing holds them. The preview shows the same. */
export function composeListing(terms, rates, context) {
  const isAuction = terms.format === 'auction';
  const startedAt = isAuction ? auctionStart(context) : null;
  return {
    id: terms.id,
    title: terms.title,
    description: terms.description,
    category: terms.category,
    condition: terms.condition,
    images: terms.imageUrls.map((url, position) => ({ url, position })),
    format: terms.format,
    startPrice: terms.startPrice ?? null,
    fixedPrice: terms.fixedPrice ?? null,
    currentPrice: terms.startPrice ?? terms.fixedPrice,
    leadingBidderId: null,
    bidCount: 0,
    auctionStartedAt: startedAt,
    endsAt: isAuction ? chosenEnd(terms, startedAt) : null,
    parcel: terms.parcel ?? null,
    shippingOptions: fittingRates(terms.parcel, rates).map(rate => ({
      ...rate,
      weightG: terms.parcel.weightG,
    })),
    pickupAllowed: terms.pickupAllowed,
    pickupArea: terms.pickupArea || null,
    paymentMethods: terms.paymentMethods,
    additions: [],
    status: 'active',
  };
}
