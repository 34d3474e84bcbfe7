import CropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { pickAndCrop, pickPhotos } from '../../src/device/pickers';

const PHOTO = { uri: 'file:///a.jpg', type: 'image/jpeg' };
const SQUARE = { width: 600, height: 600 };

test('the library is asked for no more than there is room for', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, width: 1 }] });
  expect(await pickPhotos('library', 2)).toEqual([PHOTO]);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 2 }),
  );
});

test('backing out of a picker is no error', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  CropPicker.openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
  expect([await pickPhotos('camera', 1), await pickAndCrop(SQUARE)]).toEqual([
    [],
    null,
  ]);
});

test('a denied camera is never opened', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await expect(pickPhotos('camera', 1)).rejects.toMatchObject({
    reason: 'camera_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a denied library is named, in both pickers', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  CropPicker.openPicker.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });
  await expect(pickPhotos('library', 1)).rejects.toMatchObject({
    reason: 'photos_denied',
  });
  await expect(pickAndCrop(SQUARE)).rejects.toMatchObject({
    reason: 'photos_denied',
  });
});

test.each(['/a.jpg', 'file:///a.jpg'])(
  'the cropped %s becomes a file URL',
  async path => {
    CropPicker.openPicker.mockResolvedValue({ path, mime: PHOTO.type });
    expect(await pickAndCrop(SQUARE)).toEqual(PHOTO);
  },
);
