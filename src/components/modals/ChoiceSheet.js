import { View } from 'react-native';
import { ChoiceRow } from '../Rows';
import { Sheet } from './Sheet';

export function ChoiceSheet({
  title,
  options,
  titleOf,
  value,
  onChange,
  onClose,
}) {
  const choose = option => {
    onClose();
    onChange(option);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ChoiceRow
            key={String(option)}
            title={titleOf(option)}
            checked={option === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
