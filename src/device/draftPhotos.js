import { Directory, File, Paths } from 'expo-file-system';

// Drafts store names and not paths, since iOS moves the document folder at an update.
const folder = () => new Directory(Paths.document, 'drafts');

export const draftPhotos = {
  async keep(uri, name) {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name));
  },
  uriOf: async name => new File(folder(), name).uri,
  async discard(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
