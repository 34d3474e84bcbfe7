import { LIMITS } from '@klubbslag/functions/rules/limits';
import { Refusal } from '@klubbslag/functions/rules/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Draws a picked photo anew: upright, at most 1600 px, and without its metadata, GPS included. */
export async function preparePhoto({ uri, type }) {
  try {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > LIMITS.photoEdgePx) {
      const longEdge = image.width > image.height ? 'width' : 'height';
      image = await context
        .resize({ [longEdge]: LIMITS.photoEdgePx })
        .renderAsync();
    }
    // As a JPEG, a PNG's transparent parts would turn black.
    const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image.saveAsync({ format, compress: 0.8 });
    return { uri: saved.uri, extension: format };
  } catch {
    throw new Refusal('not_a_picture');
  }
}
