import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CheckoutPage } from '../../components/checkout/CheckoutPage';
import { NewTerms } from '../../components/item/NewTerms';
import { useSeenTerms } from '../../components/item/useSeenTerms';
import { ItemRow } from '../../components/listing/ItemRow';
import { Loaded } from '../../components/Loaded';
import { Missing } from '../../components/Missing';
import { Sheet } from '../../components/modals/Sheet';
import { isOutcomeUnknown } from '../../services';
import { useListing } from '../../services/listings';
import { buyNow } from '../../services/orders';

function Purchase({ listing, navigation }) {
  const { id, title, images, currentPrice } = listing;
  const terms = useSeenTerms(listing);
  const mutation = useMutation({
    mutationFn: choice =>
      buyNow({ ...choice, listingId: id, version: terms.version }),
  });
  useEffect(() => {
    if (mutation.isSuccess) navigation.replace('Order', { id });
  }, [mutation.isSuccess, navigation, id]);

  // Until the server has answered, the one who bought it may be this user.
  const mayBeTheirs =
    mutation.isPending ||
    mutation.isSuccess ||
    isOutcomeUnknown(mutation.error);
  const isForSale = listing.status === 'active' && listing.format === 'fixed';
  if (!isForSale && !mayBeTheirs)
    return <Missing what="sold" icon="tag-off-outline" />;

  const acknowledge = () => {
    mutation.reset();
    terms.acknowledge();
  };
  return (
    <CheckoutPage
      action="buy"
      offer={listing}
      price={currentPrice}
      mutation={mutation}
    >
      <ItemRow imageUrl={images[0]?.url} title={title} price={currentPrice} />
      {terms.haveChanged && (
        <Sheet title={title} onClose={navigation.goBack}>
          <NewTerms listing={listing} onAcknowledge={acknowledge} />
        </Sheet>
      )}
    </CheckoutPage>
  );
}

export default function Buy({ route, navigation }) {
  return (
    <Loaded query={useListing(route.params.id)}>
      {listing =>
        listing ? (
          <Purchase listing={listing} navigation={navigation} />
        ) : (
          <Missing what="item" />
        )
      }
    </Loaded>
  );
}
