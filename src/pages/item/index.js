import { useDeferredValue, useMemo } from 'react';
import { OfflineBanner } from '../../components/Banner';
import { BuyerActions } from '../../components/item/BuyerActions';
import { ItemView } from '../../components/item/ItemView';
import { LiveDetails } from '../../components/item/LiveDetails';
import { SellerActions } from '../../components/item/SellerActions';
import { Pending } from '../../components/Loaded';
import { Missing } from '../../components/Missing';
import { BarePage } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { useUid } from '../../redux/session';
import { useListing } from '../../services/listings';
import { findCard } from '../../services/search';
import { layout } from '../../styles/layout';

export default function Item({ route }) {
  const { id } = route.params;
  const uid = useUid();
  // The tapped card already knows the photo, title and price. All else waits until they are drawn.
  const card = useMemo(() => findCard(id), [id]);
  const isFirstFrame = useDeferredValue(false, true);
  const query = useListing(id, { subscribed: !isFirstFrame });
  const item = query.data ?? card;
  const listing = !isFirstFrame && query.data;

  if (query.data === null) return <Missing what="item" />;
  if (!item) return <Pending query={query} />;

  const Actions = item.sellerId === uid ? SellerActions : BuyerActions;
  return (
    <>
      <OfflineBanner />
      <BarePage footer={listing && <Actions listing={listing} />}>
        <ItemView item={item}>
          {listing && <LiveDetails listing={listing} />}
          {!listing && !isFirstFrame && (
            <Pending
              query={query}
              skeleton={
                <Skeleton rows={1} height={160} style={layout.sections} />
              }
            />
          )}
        </ItemView>
      </BarePage>
    </>
  );
}
