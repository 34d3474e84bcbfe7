import {
  db,
  leaderMaxes,
  listings,
  read,
  standingRef,
  users,
  withTimestamps,
} from '../database.js';
import { notify } from '../notifications/notify.js';
import { settleBids } from '../rules/bidding.js';
import { isMember } from '../rules/profile.js';
import { DAY } from '../rules/time.js';

const RECEIPT_LIFE_MS = 30 * DAY;

// Hex, because a request id may hold what a document id may not.
const receiptPath = ({ bidderId, requestId }) =>
  `users/${bidderId}/receipts/${Buffer.from(requestId).toString('hex')}`;

function writePublic(transaction, { auction, rows }) {
  if (rows.length === 0) return;
  const { id, currentPrice, leadingBidderId, bidCount, endsAt } = auction;
  const listing = listings.doc(id);
  transaction.update(
    listing,
    withTimestamps({ currentPrice, leadingBidderId, bidCount, endsAt }),
  );
  for (const row of rows) {
    transaction.create(
      listing.collection('bids').doc(),
      withTimestamps({ ...row, listingId: id }),
    );
  }
}

function writePrivate(transaction, { auction, maxes, outbid }, now) {
  const {
    id: listingId,
    leadingBidderId,
    leaderMax,
    title,
    currentPrice,
    endsAt,
  } = auction;
  if (maxes.has(leadingBidderId))
    transaction.set(leaderMaxes.doc(listingId), { leaderMax });

  for (const uid of new Set([...maxes.keys(), ...outbid])) {
    const standing = {
      listingId,
      endsAt,
      state: uid === leadingBidderId ? 'leading' : 'outbid',
    };
    if (maxes.has(uid)) standing.maxAmount = maxes.get(uid);
    transaction.set(standingRef(uid, listingId), withTimestamps(standing), {
      merge: true,
    });
  }
  for (const userId of outbid) {
    notify(transaction, {
      userId,
      type: 'outbid',
      listingId,
      title,
      price: currentPrice,
      now,
    });
  }
}

/** Settles bids on one listing in one transaction, and gives each one's ruling. */
export const commitBids = (listingId, arrived) =>
  db.runTransaction(async transaction => {
    const bids = arrived.map(bid => ({ ...bid, key: receiptPath(bid) }));
    const [listing, secret, ...perBid] = await read(
      transaction,
      listings.doc(listingId),
      leaderMaxes.doc(listingId),
      ...bids.map(bid => users.doc(bid.bidderId)),
      ...bids.map(bid => db.doc(bid.key)),
    );
    if (!listing) return bids.map(() => ({ refusal: { reason: 'not_found' } }));

    const earlier = new Map(
      perBid
        .slice(bids.length)
        .flatMap((receipt, index) =>
          receipt ? [[bids[index].key, receipt.ruling]] : [],
        ),
    );
    const settled = settleBids(
      { ...listing, leaderMax: secret?.leaderMax ?? 0 },
      bids.filter((_, index) => isMember(perBid[index])),
      earlier,
    );

    const now = bids.at(-1).receivedAt;
    writePublic(transaction, settled);
    writePrivate(transaction, settled, now);
    for (const [key, ruling] of settled.rulings) {
      if (earlier.has(key)) continue;
      transaction.create(
        db.doc(key),
        withTimestamps({ listingId, ruling, expiresAt: now + RECEIPT_LIFE_MS }),
      );
    }
    return bids.map(
      ({ key }) =>
        settled.rulings.get(key) ?? { refusal: { reason: 'not_registered' } },
    );
  });
