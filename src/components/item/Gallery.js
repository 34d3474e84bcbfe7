import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device';
import { GUTTER, layout, RADIUS } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { IconButton } from '../Button';
import { Photo } from '../Photo';
import { Text } from '../Text';

const useStyles = themedStyles(colors => ({
  page: { height: '100%' },
  pill: { borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  position: { paddingHorizontal: 10, paddingVertical: 4 },
  corner: { position: 'absolute', right: GUTTER, bottom: 12 },
}));

function Position({ index, count, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.position, style]}>
      <Text variant="tag" tone="white">{`${index + 1} / ${count}`}</Text>
    </View>
  );
}

function ViewerHeader({ onClose, ...position }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.spread, layout.padded, { marginTop: top }]}>
      <Position {...position} />
      <IconButton
        icon="close"
        tone="white"
        label={t('common.close')}
        style={useStyles().pill}
        onPress={onClose}
      />
    </View>
  );
}

export function Gallery({ urls }) {
  const { t } = useTranslation();
  const { Pager, PhotoViewer } = useDevice();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [page, setPage] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);
  if (urls.length === 0) return null;

  const index = Math.min(page, urls.length - 1);
  return (
    // On a short screen the photo gives way, so that the price is in view.
    <View
      style={{ height: Math.min(width / 1.2, Math.max(height - 420, 160)) }}
    >
      <Pager style={layout.fill} onPageChange={setPage}>
        {urls.map((url, place) => (
          <View key={place} collapsable={false} style={styles.page}>
            <Pressable
              role="button"
              aria-label={t('item.enlarge', { number: place + 1 })}
              style={layout.fill}
              onPress={() => setEnlarged(true)}
            >
              <Photo
                uri={url}
                // The tapped card has loaded the cover, and a placeholder is drawn in the first frame.
                placeholder={place === 0 ? url : null}
                placeholderContentFit="contain"
                loading="eager"
                contentFit="contain"
                style={layout.fill}
              />
            </Pressable>
          </View>
        ))}
      </Pager>
      {urls.length > 1 && (
        <Position index={index} count={urls.length} style={styles.corner} />
      )}
      {isEnlarged && (
        <PhotoViewer
          urls={urls}
          index={index}
          Header={ViewerHeader}
          onClose={() => setEnlarged(false)}
        />
      )}
    </View>
  );
}
