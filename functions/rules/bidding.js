import { HOUR, MINUTE, SECOND } from './time.js';

const SOFT_CLOSE_MS = 2 * MINUTE;
export const REMINDER_LEAD_MS = HOUR;
// Bids that arrived just before the end need a moment to be settled.
export const CLOSING_GRACE_MS = 2 * SECOND;

export const LEADING = 'leading';
export const OUTBID = 'outbid by automatic bid';

export function bidIncrement(price) {
  if (price < 200) return 5;
  if (price < 1000) return 10;
  if (price < 5000) return 50;
  return 100;
}

const oneStepAbove = price => price + bidIncrement(price);

export const minimumBid = ({ bidCount, startPrice, currentPrice }) =>
  bidCount === 0 ? startPrice : oneStepAbove(currentPrice);

/** The least that the leader may raise their own max to. */
export const minimumRaise = (auction, ownMax) =>
  Math.max(minimumBid(auction), ownMax + 1);

export const isOpen = (listing, now) =>
  listing.status === 'active' &&
  (listing.format === 'fixed' || now < listing.endsAt);

export const isDueToClose = (listing, now) =>
  listing.status === 'active' && !isOpen(listing, now - CLOSING_GRACE_MS);

const effectiveMax = bid => bid.maxAmount ?? bid.amount;

function findRefusal(auction, bid) {
  if (auction.sellerId === bid.bidderId) return { reason: 'own_listing' };
  if (auction.format !== 'auction') return { reason: 'not_an_auction' };
  if (!isOpen(auction, bid.receivedAt)) return { reason: 'auction_ended' };
  if ((bid.version ?? auction.version) !== auction.version) {
    return { reason: 'terms_changed' };
  }
  const leads = auction.leadingBidderId === bid.bidderId;
  const minimum = leads
    ? minimumRaise(auction, auction.leaderMax)
    : minimumBid(auction);
  if (effectiveMax(bid) >= minimum) return null;
  return {
    reason: leads ? 'max_not_raised' : 'bid_too_low',
    details: { minimum },
  };
}

const row = (bidderId, amount, marks) => ({
  bidderId,
  amount,
  isAuto: false,
  wonTie: false,
  ...marks,
});

/** The public history rows of a challenge. The last is the leader's, at the new price. */
function contest(auction, bidderId, max) {
  const { leadingBidderId, leaderMax, startPrice } = auction;
  if (auction.bidCount === 0) return [row(bidderId, startPrice)];

  const price = Math.max(
    minimumBid(auction),
    Math.min(Math.max(max, leaderMax), oneStepAbove(Math.min(max, leaderMax))),
  );
  if (max <= leaderMax) {
    return [
      row(bidderId, max),
      row(leadingBidderId, price, { isAuto: true, wonTie: max === leaderMax }),
    ];
  }
  const lastDefence =
    leaderMax > auction.currentPrice
      ? [row(leadingBidderId, leaderMax, { isAuto: true })]
      : [];
  return [...lastDefence, row(bidderId, price)];
}

const answerFor = ({ leadingBidderId, currentPrice, endsAt }, bidderId) => ({
  outcome: leadingBidderId === bidderId ? LEADING : OUTBID,
  currentPrice,
  endsAt,
});

/**
 * Settles one bid. `auction` is a listing plus the secret `leaderMax`.
 * Gives the auction afterwards, new history rows, and a ruling: { answer } or { refusal }.
 */
export function settleBid(auction, bid) {
  const refusal = findRefusal(auction, bid);
  if (refusal) return { auction, rows: [], ruling: { refusal } };

  const { bidderId, receivedAt } = bid;
  const max = effectiveMax(bid);
  const next = { ...auction, leaderMax: Math.max(auction.leaderMax, max) };
  const rows =
    auction.leadingBidderId === bidderId ? [] : contest(auction, bidderId, max);
  if (rows.length > 0) {
    next.leadingBidderId = rows.at(-1).bidderId;
    next.currentPrice = rows.at(-1).amount;
    next.bidCount += 1;
    if (auction.endsAt - receivedAt <= SOFT_CLOSE_MS)
      next.endsAt += SOFT_CLOSE_MS;
  }
  return {
    auction: next,
    // A bid writes at most two rows, and many bids can share a millisecond.
    rows: rows.map((entry, index) => ({
      ...entry,
      sequence: auction.bidCount * 2 + index,
      createdAt: receivedAt,
    })),
    ruling: { answer: answerFor(next, bidderId) },
  };
}

/**
 * Settles bids in arrival order. A bid whose `key` is in `earlierRulings`, or came earlier in the
 * list, gets that ruling again. `outbid` holds those who lost the lead and did not regain it.
 */
export function settleBids(start, bids, earlierRulings = new Map()) {
  const rulings = new Map(earlierRulings);
  const maxes = new Map();
  const outbid = new Set();
  const rows = [];
  let auction = start;

  for (const bid of bids) {
    if (rulings.has(bid.key)) continue;
    const settled = settleBid(auction, bid);
    rulings.set(bid.key, settled.ruling);
    if (settled.ruling.answer) maxes.set(bid.bidderId, effectiveMax(bid));
    if (auction.leadingBidderId) outbid.add(auction.leadingBidderId);
    rows.push(...settled.rows);
    auction = settled.auction;
  }
  outbid.delete(auction.leadingBidderId);
  return { auction, rows, rulings, maxes, outbid };
}
