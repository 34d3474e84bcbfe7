import { useDeferredValue, useMemo } from 'react';
import { OfflineBanner } from '../../components/Banner';
import { BuyerActions } from '../../components/item/BuyerActions';
import { ItemView } from '../../components/item/ItemView';
import { LiveDetails } from '../../components/item/LiveDetails';
import { SellerActions } from '../../components/item/SellerActions';
import { Pending } from '../../components/Loaded';
import { Missing } from '../../components/Missing';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { useUid } from '../../redux/session';
import { useListing } from '../../services/listings';
import { findCard } from '../../services/search';
import { layout } from '../../styles/layout';

export default function Item({ route }) {
  const { id } = route.params;
  const uid = useUid();
  const query = useListing(id);
  // The tapped card already knows the photo, title and price, so they are drawn first.
  const card = useMemo(() => findCard(id), [id]);
  const item = query.data ?? card;
  const listing = useDeferredValue(true, false) && query.data;

  if (query.data === null) return <Missing what="item" />;
  if (!item) return <Pending query={query} />;

  const Actions = item.sellerId === uid ? SellerActions : BuyerActions;
  return (
    <>
      <OfflineBanner />
      <Page bare footer={listing && <Actions listing={listing} />}>
        <ItemView item={item}>
          {listing ? (
            <LiveDetails listing={listing} />
          ) : (
            <Pending
              query={query}
              skeleton={
                <Skeleton rows={1} height={160} style={layout.sections} />
              }
            />
          )}
        </ItemView>
      </Page>
    </>
  );
}
