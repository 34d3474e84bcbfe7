import { View } from 'react-native';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  segment: {
    flex: 1,
    minHeight: 48,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));

export function Segments({ options, titleOf, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          style={[
            layout.centered,
            styles.segment,
            option === value && styles.selected,
          ]}
          onPress={() => onChange(option)}
        >
          <Text
            variant="strong"
            tone={option === value ? 'primary' : 'secondary'}
          >
            {titleOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
