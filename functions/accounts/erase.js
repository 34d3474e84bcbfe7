import {
  db,
  feedback,
  listings,
  notifications,
  orders,
  read,
  users,
  withdrawalRequests,
} from '../database.js';
import { sweep } from '../sweep.js';

const remove = ({ ref }) => ref.delete();
const blank =
  fields =>
  ({ ref }) =>
    ref.update(fields);

/** Leaves only an anonymous trail. Gives the images that the app should take out of the MediaStore. */
export async function erasePersonalData(uid) {
  const [profile] = await read(db, users.doc(uid));
  const unwanted = new Set(
    [profile.avatarUrl, profile.coverUrl].filter(Boolean),
  );
  const theirs = (collection, field) => collection.where(field, '==', uid);

  await Promise.all([
    sweep(
      theirs(orders, 'buyerId'),
      blank({ buyerEmail: null, address: null }),
    ),
    sweep(
      theirs(orders, 'sellerId'),
      blank({
        sellerEmail: null,
        paymentDetails: null,
        'item.pickupArea': null,
        'item.county': null,
        'item.imageUrl': null,
      }),
    ),
    sweep(theirs(feedback, 'fromUserId'), blank({ comment: '' })),
    sweep(theirs(feedback, 'toUserId'), remove),
    sweep(theirs(withdrawalRequests, 'requesterId'), remove),
    sweep(theirs(withdrawalRequests, 'giverId'), remove),
    sweep(theirs(notifications, 'userId'), remove),
    ...(await users.doc(uid).listCollections()).map(collection =>
      sweep(collection, remove),
    ),
  ]);
  await sweep(theirs(listings, 'sellerId').select('images'), listing => {
    listing.get('images').forEach(({ url }) => unwanted.add(url));
    return listing.ref.update({
      description: '',
      additions: [],
      images: [],
      pickupArea: null,
      county: null,
    });
  });
  // The marker stays, since the user's last token is good for up to an hour more.
  await users.doc(uid).set({ deleted: true });
  return [...unwanted];
}
