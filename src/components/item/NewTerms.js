import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { Terms } from './Terms';

/** The button comes last, so that a tap meant for the old terms cannot land on it. */
export function NewTerms({ listing, onAcknowledge }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        title={t('item.changedTitle')}
        text={t('item.changedText')}
      />
      <Headline item={listing} />
      <Gallery urls={listing.images.map(({ url }) => url)} />
      <Terms listing={listing} />
      <Button title={t('item.acknowledge')} onPress={onAcknowledge} />
    </>
  );
}
