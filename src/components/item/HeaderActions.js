import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device';
import { appLink } from '../../utils/links';
import { IconButton } from '../Button';
import { Heart } from '../listing/Heart';

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingRight: 6 },
});

export function HeaderActions({ id, title, sellerId }) {
  const { t } = useTranslation();
  const { share } = useDevice();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="share-variant-outline"
        label={t('item.share')}
        onPress={() => share(`${title}\n${appLink(`item/${id}`)}`)}
      />
      <Heart listing={{ id, sellerId }} />
    </View>
  );
}
