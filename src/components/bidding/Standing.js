import { useTranslation } from 'react-i18next';
import { useUid } from '../../redux/session';
import { useOwnMax } from '../../services/bidding';
import { Banner } from '../Banner';

/** Where the user stands in a running auction, if they have bid. */
export function Standing({ listing, byAutomaticBid }) {
  const { t } = useTranslation();
  const uid = useUid();
  const max = useOwnMax(listing);
  const leads = Boolean(uid) && listing.leadingBidderId === uid;
  if (!leads && !max && !byAutomaticBid) return null;

  const outbid = byAutomaticBid ? 'bid.outbidByAutomatic' : 'bid.outbid';
  return (
    <Banner
      tone={leads ? 'success' : 'danger'}
      title={t(leads ? 'bid.leading' : outbid)}
      text={max && t('bid.yourMax', { max })}
    />
  );
}
