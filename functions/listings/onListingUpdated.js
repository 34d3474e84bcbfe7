// What follows from a listing's change. Events repeat and arrive out of order; each step allows both.
import {
  allStandings,
  allWatches,
  db,
  read,
  searchEntries,
} from '../database.js';
import { toRecord } from '../rules/documents.js';
import { sweep } from '../sweep.js';
import { reviewWatch } from '../watches/reminder.js';

const carryBidToSearch = ({ id, currentPrice, bidCount, endsAt }) =>
  db.runTransaction(async transaction => {
    const ref = searchEntries.doc(id);
    const [entry] = await read(transaction, ref);
    if (entry && entry.bidCount < bidCount) {
      transaction.update(ref, {
        currentPrice,
        bidCount,
        endsAt,
        endRank: endsAt,
      });
    }
  });

const markLosers = listingId =>
  sweep(
    allStandings
      .where('listingId', '==', listingId)
      .where('state', '==', 'outbid'),
    ({ ref }) => ref.update({ state: 'lost' }),
  );

export async function run({ clock }, { data }) {
  const before = toRecord(data.before);
  const after = toRecord(data.after);
  const closed = before.status !== after.status;
  const rescheduled =
    before.version !== after.version && before.endsAt !== after.endsAt;

  if (after.bidCount > before.bidCount) await carryBidToSearch(after);
  if (closed && after.bidCount > 1) await markLosers(after.id);
  if (rescheduled || (closed && after.status === 'ended_by_seller')) {
    await sweep(allWatches.where('listingId', '==', after.id), ({ ref }) =>
      reviewWatch(ref, clock()),
    );
  }
}
