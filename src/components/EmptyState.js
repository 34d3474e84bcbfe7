import { View } from 'react-native';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const useStyles = themedStyles(colors => ({
  box: { flexGrow: 1, padding: 28 },
  disc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    marginBottom: 8,
    backgroundColor: colors.primarySoft,
  },
  action: { marginTop: 12, minWidth: 200 },
}));

export function EmptyState({ icon, title, text, action, children }) {
  const styles = useStyles();
  return (
    <View testID="empty" style={[layout.centered, styles.box]}>
      <View style={[layout.centered, styles.disc]}>
        <Icon name={icon} size={38} />
      </View>
      <Text role="heading" variant="title" style={layout.centeredText}>
        {title}
      </Text>
      {text && (
        <Text tone="secondary" style={layout.centeredText}>
          {text}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}
