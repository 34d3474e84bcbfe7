import { LIMITS } from '@klubbslag/functions/rules/limits';
import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDevice } from '../../device';
import { selectDrafts } from '../../redux/drafts';
import { discardPhotos, importPhotos } from '../../services/photos';
import { layout } from '../../styles/layout';
import { Banner, ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { FieldProblem } from '../form/Field';
import { Heading, Hint } from '../Text';
import { DraftRow } from './DraftRow';
import { PhotoStrip } from './PhotoStrip';

export const ADDING_PHOTOS = { mutationKey: ['addPhotos'] };

const SOURCES = { library: 'image-multiple-outline', camera: 'camera-outline' };
const DRAFTS_OFFERED = 3;

function EarlierDrafts({ currentId }) {
  const { t } = useTranslation();
  const drafts = useSelector(selectDrafts);
  if (drafts.length === 0 || drafts.some(({ id }) => id === currentId))
    return null;
  return (
    <View style={layout.stack}>
      <Heading>{t('sell.continueDraft')}</Heading>
      {drafts.slice(0, DRAFTS_OFFERED).map(draft => (
        <DraftRow key={draft.id} item={draft} opensBy="replace" />
      ))}
    </View>
  );
}

export function PhotosStep() {
  const { t } = useTranslation();
  const device = useDevice();
  const { values: draft, setValues } = useFormikContext();
  const { photos } = draft;
  const room = LIMITS.photos - photos.length;
  const changePhotos = change =>
    setValues(current => ({ ...current, photos: change(current.photos) }));

  const adding = useMutation({
    ...ADDING_PHOTOS,
    async mutationFn(source) {
      const picked = await device.pickPhotos(source, room);
      await importPhotos(device, picked.slice(0, room), photo =>
        changePhotos(others => [...others, photo]),
      );
    },
  });
  function remove(photo) {
    changePhotos(all => all.filter(({ id }) => id !== photo.id));
    discardPhotos(device, { ...draft, photos: [photo] });
  }

  return (
    <>
      <Hint>
        {t(photos.length > 1 ? 'sell.photos.orderHint' : 'sell.photos.hint', {
          max: LIMITS.photos,
        })}
      </Hint>
      {photos.length > 0 && (
        <PhotoStrip
          photos={photos}
          onReorder={ordered => changePhotos(() => ordered)}
          onRemove={remove}
        />
      )}
      <ErrorBanner error={adding.error} />
      {room === 0 && (
        <Banner text={t('problems.too_many_photos', { max: LIMITS.photos })} />
      )}
      <View style={layout.stack}>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Button
            key={source}
            kind="secondary"
            icon={icon}
            title={t(`sell.photos.${source}`)}
            style={photos.length === 0 && { minHeight: 96 }}
            busy={adding.isPending && adding.variables === source}
            disabled={
              room === 0 || (adding.isPending && adding.variables !== source)
            }
            onPress={() => adding.mutate(source)}
          />
        ))}
        <FieldProblem name="imageUrls" />
      </View>
      {!draft.title && <EarlierDrafts currentId={draft.id} />}
    </>
  );
}
