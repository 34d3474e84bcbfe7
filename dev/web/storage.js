import { del, get, set } from 'idb-keyval';

const blobAt = async uri => (await fetch(uri)).blob();

// A blob: address dies with the page, so the photo itself goes into IndexedDB.
export const draftPhotos = {
  keep: async (uri, name) => set(name, await blobAt(uri)),
  uriOf: async name => URL.createObjectURL(await get(name)),
  discard: name => del(name),
};

/** A MediaStore on the stand-in server, so that two windows see each other's photos. */
export const createMediaStore = server => ({
  async upload(localUri, _kind, onProgress) {
    const blob = await blobAt(localUri);
    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', `${server}/uploads`);
      request.upload.onprogress = ({ loaded, total }) =>
        onProgress?.(loaded / total);
      request.onloadend = () =>
        request.status === 200
          ? resolve(request.responseText)
          : reject(new Error('The upload failed'));
      request.send(blob);
    });
  },
  remove: url => fetch(url, { method: 'DELETE' }),
});
