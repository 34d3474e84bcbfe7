import { File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';

/** A MediaStore in the app's document folder. Only this phone can see what it holds. */
export const mediaStore = {
  async upload(localUri, kind) {
    const original = new File(localUri);
    const copy = new File(
      Paths.document,
      `${kind}-${uuid()}${original.extension}`,
    );
    await original.copy(copy);
    return copy.uri;
  },
  remove: async url => new File(url).delete(),
};
