import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout, RADIUS } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { IconButton } from '../Button';
import { Text } from '../Text';

const RISE = {
  from: -320,
  toValue: 0,
  duration: 200,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: false,
};

const useStyles = themedStyles(colors => ({
  // The library's fixed height would clip large text, so the content decides.
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  handle: { width: 56, backgroundColor: colors.outline },
  header: { paddingLeft: GUTTER, paddingRight: 6 },
  body: { flexGrow: 0 },
  content: {
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 12,
  },
}));

/** A bottom sheet, open for as long as it is rendered. It holds one SheetBody at a time. */
export function SheetFrame({ title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef(null);
  const [rise] = useState(() => new Animated.Value(RISE.from));
  // The library's drag handler keeps the first `onClose` that it was given.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  useEffect(() => {
    sheet.current.open();
    Animated.timing(rise, RISE).start();
  }, [rise]);

  return (
    <RBSheet
      ref={sheet}
      draggable
      closeOnPressBack
      closeDuration={0}
      onClose={() => latestOnClose.current()}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: { paddingTop: top + 12 },
        container: [styles.sheet, { bottom: rise, paddingBottom: bottom + 12 }],
        draggableIcon: styles.handle,
      }}
    >
      <View style={[layout.row, styles.header]}>
        <Text role="heading" variant="title" style={layout.fill}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          tone="secondary"
          onPress={() => sheet.current.close()}
        />
      </View>
      {children}
    </RBSheet>
  );
}

/** The `footer` stays in view above the keyboard while the rest scrolls. */
export function SheetBody({ footer, children }) {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={[layout.inset, layout.stack]}>{footer}</View>}
    </>
  );
}

export function Sheet({ title, onClose, ...body }) {
  return (
    <SheetFrame title={title} onClose={onClose}>
      <SheetBody {...body} />
    </SheetFrame>
  );
}
