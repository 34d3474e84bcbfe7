import { LIMITS } from '@klubbslag/functions/rules/limits';
import { Refusal, refuseUnless } from '@klubbslag/functions/rules/refusal';
import { t } from 'i18next';
import { Platform } from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

// Shrinking in the picker spares the app from decoding a 48-megapixel original.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: LIMITS.photoEdgePx,
  maxHeight: LIMITS.photoEdgePx,
  assetRepresentationMode: 'compatible',
};
const PICKER_REASONS = {
  permission: 'photos_denied',
  camera_unavailable: 'camera_unavailable',
};

async function takePhoto() {
  // The picker does not ask by itself: on iOS a denied camera would open as a black screen.
  const answer = await request(PERMISSIONS[Platform.OS.toUpperCase()].CAMERA);
  refuseUnless(answer !== RESULTS.UNAVAILABLE, 'camera_unavailable');
  refuseUnless(answer === RESULTS.GRANTED, 'camera_denied');
  return launchCamera(OPTIONS);
}

export async function pickPhotos(source, limit) {
  const { assets = [], errorCode } = await (source === 'camera'
    ? takePhoto()
    : launchImageLibrary({ ...OPTIONS, selectionLimit: limit }));
  refuseUnless(!errorCode, PICKER_REASONS[errorCode] ?? 'not_a_picture');
  return assets.map(({ uri, type }) => ({ uri, type }));
}

export async function pickAndCrop({ width, height }) {
  try {
    const { path, mime } = await CropPicker.openPicker({
      width,
      height,
      mediaType: 'photo',
      cropping: true,
      cropperCircleOverlay: width === height,
      cropperToolbarTitle: t('profile.crop'),
      cropperChooseText: t('common.done'),
      cropperCancelText: t('common.cancel'),
    });
    // iOS gives a bare path and Android a file URL.
    return { uri: path.replace(/^\//, 'file:///'), type: mime };
  } catch ({ code }) {
    if (code === 'E_PICKER_CANCELLED') return null;
    throw new Refusal(
      code === 'E_NO_LIBRARY_PERMISSION' ? 'photos_denied' : 'not_a_picture',
    );
  }
}
