import { Refusal, refuseUnless } from '@klubbslag/functions/rules/refusal';

const chooseFiles = multiple =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/jpeg,image/png',
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });

const asPicked = blob => ({ uri: URL.createObjectURL(blob), type: blob.type });

export async function pickPhotos(source, limit, isAllowed) {
  const permission = source === 'camera' ? 'camera' : 'photos';
  refuseUnless(isAllowed(permission), `${permission}_denied`);
  return (await chooseFiles(source === 'library' && limit > 1)).map(asPicked);
}

/** Crops to the middle, where the phone lets the user choose. */
export async function pickAndCrop({ width, height }) {
  const [file] = await chooseFiles(false);
  if (!file) return null;
  const image = await createImageBitmap(file).catch(() => {
    throw new Refusal('not_a_picture');
  });
  const scale = Math.max(width / image.width, height / image.height);
  const [fullWidth, fullHeight] = [image.width * scale, image.height * scale];
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    .drawImage(
      image,
      (width - fullWidth) / 2,
      (height - fullHeight) / 2,
      fullWidth,
      fullHeight,
    );
  return asPicked(await canvas.convertToBlob({ type: file.type }));
}
