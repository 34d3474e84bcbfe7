import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import { draftRemoved } from '../../redux/drafts';
import { useUid } from '../../redux/session';
import { discardPhotos, usePhotoUris } from '../../services/photos';
import { formatMoment } from '../../utils/dates';
import { Button, IconButton } from '../Button';
import { ItemRow } from '../listing/ItemRow';
import { QuestionSheet } from '../modals/ConfirmSheet';
import { useSheet } from '../modals/useSheet';
import { Text } from '../Text';

/** `opensBy` is the navigation's method: navigate, or replace. */
export function DraftRow({ item: draft, opensBy = 'navigate' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const device = useDevice();
  const sheet = useSheet();
  const uid = useUid();
  const [cover] = usePhotoUris(draft.photos.slice(0, 1));
  const { id } = draft;

  function remove() {
    sheet.close();
    dispatch(draftRemoved({ uid, id }));
    discardPhotos(device, draft);
  }

  return (
    <>
      <ItemRow
        imageUrl={cover}
        title={draft.title.trim() || t('sell.untitled')}
        action={
          <IconButton
            icon="delete-outline"
            label={t('sell.deleteDraft')}
            onPress={sheet.opener(id)}
          />
        }
        onPress={() => navigation[opensBy]('Sell', { id })}
      >
        <Text variant="caption" tone="secondary">
          {t(draft.editOf ? 'sell.unpublishedEdit' : 'sell.savedAt', {
            moment: formatMoment(draft.savedAt),
          })}
        </Text>
      </ItemRow>
      {sheet.name === id && (
        <QuestionSheet
          title={t('sell.deleteDraft')}
          text={t('sell.deleteDraftText')}
          button={
            <Button kind="danger" title={t('common.delete')} onPress={remove} />
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}
