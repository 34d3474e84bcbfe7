import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { usePhotoUris } from '../../services/photos';
import { GUTTER, layout, RADIUS } from '../../styles/layout';
import { moved } from '../../utils/lists';
import { Badge } from '../Badge';
import { IconButton } from '../Button';
import { useCardStyles } from '../Card';
import { Photo } from '../Photo';

const SIZE = 136;

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: 10, paddingVertical: 6 },
  cell: { paddingHorizontal: 6 },
  photo: {
    width: SIZE,
    height: SIZE,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  cover: { position: 'absolute', top: 8, left: 8 },
  lifted: { opacity: 0.8 },
});

export function PhotoStrip({ photos, onReorder, onRemove }) {
  const { t } = useTranslation();
  const { surface } = useCardStyles();
  const uris = usePhotoUris(photos);

  function renderPhoto({ item, drag, isActive }) {
    const index = photos.findIndex(({ id }) => id === item.id);
    const label = action => t(`sell.photos.${action}`, { number: index + 1 });
    const moveBy = distance => () =>
      onReorder(moved(photos, index, index + distance));
    return (
      <View style={[styles.cell, isActive && styles.lifted]}>
        <View style={surface}>
          <Pressable
            testID="photo"
            accessible={false}
            tabIndex={-1}
            delayLongPress={180}
            onLongPress={drag}
          >
            <Photo uri={uris[index]} draggable={false} style={styles.photo} />
            <View style={styles.cover}>
              {index === 0 && <Badge text={t('sell.photos.cover')} />}
            </View>
          </Pressable>
          <View style={[layout.spread, { columnGap: 0 }]}>
            <IconButton
              icon="chevron-left"
              label={label('earlier')}
              disabled={index === 0}
              onPress={moveBy(-1)}
            />
            <IconButton
              icon="delete-outline"
              label={label('remove')}
              onPress={() => onRemove(item)}
            />
            <IconButton
              icon="chevron-right"
              label={label('later')}
              disabled={index === photos.length - 1}
              onPress={moveBy(1)}
            />
          </View>
        </View>
      </View>
    );
  }

  return (
    <DraggableFlatList
      horizontal
      data={photos}
      extraData={uris}
      keyExtractor={({ id }) => id}
      renderItem={renderPhoto}
      onDragEnd={({ data }) => onReorder(data)}
      activationDistance={12}
      showsHorizontalScrollIndicator={false}
      containerStyle={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}
