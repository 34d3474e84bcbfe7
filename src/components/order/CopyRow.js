import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from 'react-native-toast-notifications';
import { layout } from '../../styles/layout';
import { IconButton } from '../Button';
import { Hint, Text } from '../Text';

export function CopyRow({ label, shown, copied = shown }) {
  const { t } = useTranslation();
  const toast = useToast();
  const copy = () =>
    setStringAsync(copied).then(() => toast.show(t('order.copied')));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Hint>{label}</Hint>
        <Text selectable variant="strong">
          {shown}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        label={t('order.copy', { label })}
        onPress={copy}
      />
    </View>
  );
}
