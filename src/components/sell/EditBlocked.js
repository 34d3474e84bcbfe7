import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { AdditionSheet } from '../item/AdditionSheet';
import { useSheet } from '../modals/useSheet';

export const isLocked = published =>
  Boolean(published) &&
  (published.status !== 'active' || published.bidCount > 0);

/** A bid or a sale overtook the edit. What was added to the description can still be appended. */
export function EditBlocked({ published, draft }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  if (published.status !== 'active')
    return <Banner tone="warning" text={t('errors.listing_closed')} />;
  return (
    <>
      <Banner
        tone="warning"
        text={t('errors.has_bids')}
        action={{ title: t('item.addText'), onPress: sheet.opener('add') }}
      />
      {sheet.name && (
        <AdditionSheet
          listingId={published.id}
          initialText={draft.description
            .replace(published.description, '')
            .trim()}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
