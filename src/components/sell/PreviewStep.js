import { composeListing } from '@klubbslag/functions/rules/listing';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUid } from '../../redux/session';
import { serverNow } from '../../services/clock';
import { usePhotoUris } from '../../services/photos';
import { useProfile } from '../../services/profile';
import { layout } from '../../styles/layout';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ItemView } from '../item/ItemView';
import { TermsAndSeller } from '../item/Terms';
import { LinkRow } from '../Rows';
import { termsOf } from './terms';

export function PreviewStep({ published, unfinished, onMend }) {
  const { t } = useTranslation();
  const { values: draft } = useFormikContext();
  const sellerId = useUid();
  const county = useProfile(sellerId).data?.county;
  const imageUrls = usePhotoUris(draft.photos);

  if (unfinished.length > 0) {
    return (
      <View style={layout.padded}>
        <Banner tone="warning" title={t('sell.unfinished')} />
        <Card rows>
          {unfinished.map(step => (
            <LinkRow
              key={step}
              icon="alert-circle-outline"
              title={t(`sell.steps.${step}`)}
              onPress={() => onMend(step)}
            />
          ))}
        </Card>
      </View>
    );
  }

  const terms = { ...termsOf(draft), imageUrls };
  const listing = {
    ...composeListing(terms, draft.shipping, { now: serverNow(), published }),
    sellerId,
    county,
  };
  return (
    <ItemView item={listing}>
      <TermsAndSeller listing={listing} />
    </ItemView>
  );
}
