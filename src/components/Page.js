import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { OfflineBanner } from './Banner';
import { Text } from './Text';

// Leaves a field's error line in view above the footer.
const ROOM_UNDER_FIELD = 48;

const useStyles = themedStyles(colors => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tabTitle: { paddingHorizontal: GUTTER, paddingBottom: 4 },
}));

function Footer(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[useStyles().footer, { paddingBottom: bottom + 12 }]}
      {...props}
    />
  );
}

/** A scrolling screen without margins or fields, which is quicker to open than a Page. */
export function BarePage({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ScrollView
        style={layout.fill}
        contentContainerStyle={!footer && { paddingBottom: bottom }}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

/** A scrolling screen whose fields and `footer` stay clear of the keyboard. */
export function Page({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={layout.fill}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
      >
        <View style={[layout.padded, !footer && { marginBottom: bottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A tab's screen, under the status bar. */
export function TabPage({ title, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: top + 12 }]}>
      {title && (
        <Text
          role="heading"
          variant="display"
          tone="primary"
          style={styles.tabTitle}
        >
          {title}
        </Text>
      )}
      <OfflineBanner />
      {children}
    </View>
  );
}
