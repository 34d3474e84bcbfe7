import { useTranslation } from 'react-i18next';
import { useToast } from 'react-native-toast-notifications';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../device';
import { selectDrafts, shelfRemoved } from '../../redux/drafts';
import { useUid } from '../../redux/session';
import { deleteAccount } from '../../services/account';
import { endSession } from '../../services/auth';
import { removeImages } from '../../services/media';
import { discardPhotos } from '../../services/photos';
import { ConfirmSheet } from '../modals/ConfirmSheet';

export function DeleteSheet({ onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useDispatch();
  const device = useDevice();
  const drafts = useSelector(selectDrafts);
  const uid = useUid();

  async function erase() {
    const { imageUrls } = await deleteAccount();
    await Promise.all([
      removeImages(device.mediaStore, imageUrls),
      ...drafts.map(draft => discardPhotos(device, draft)),
    ]);
    dispatch(shelfRemoved(uid));
    await endSession();
    toast.show(t('account.deleted'));
  }

  return (
    <ConfirmSheet
      kind="danger"
      title={t('account.delete')}
      text={t('account.deleteText')}
      confirm={t('account.deleteConfirm')}
      action={erase}
      onClose={onClose}
    />
  );
}
