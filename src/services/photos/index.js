// A draft's photos: files on the phone until they are uploaded.
import { Refusal } from '@klubbslag/functions/rules/refusal';
import { useQueries } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { useDevice } from '../../device';
import { preparePhoto } from '../../utils/preparePhoto';
import { UNSTORED } from '../cache';
import { removeImages, uploadImage } from '../media';

export function usePhotoUris(photos) {
  const { draftPhotos } = useDevice();
  return useQueries({
    queries: photos.map(({ file, url }) => ({
      ...UNSTORED,
      queryKey: ['photoUri', file ?? url],
      queryFn: () => (file ? draftPhotos.uriOf(file) : url),
      networkMode: 'always',
      staleTime: Infinity,
    })),
    combine: results => results.map(({ data }) => data),
  });
}

/** One at a time, to spare memory. A file that is no picture is reported after the rest are in. */
export async function importPhotos({ draftPhotos }, picked, onImported) {
  let failure;
  for (const original of picked) {
    try {
      const { uri, extension } = await preparePhoto(original);
      const id = uuid();
      const file = `${id}.${extension}`;
      await draftPhotos.keep(uri, file);
      onImported({ id, file });
    } catch (error) {
      failure =
        error instanceof Refusal ? error : new Refusal('storage_failed');
    }
  }
  if (failure) throw failure;
}

/** Uploads those without a URL, side by side. Each success is reported even if another fails. */
export async function uploadPhotos(
  { mediaStore, draftPhotos },
  photos,
  { onProgress, onUploaded },
) {
  const shares = photos.map(({ url }) => (url ? 1 : 0));
  const report = (index, share) => {
    shares[index] = share;
    onProgress(shares.reduce((sum, each) => sum + each) / shares.length);
  };
  const uploads = photos.map(async (photo, index) => {
    if (!photo.url) {
      const uri = await draftPhotos.uriOf(photo.file);
      onUploaded({
        ...photo,
        url: await uploadImage(mediaStore, uri, 'listing', share =>
          report(index, share),
        ),
      });
    }
    report(index, 1);
  });
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}

/** Uploads stay once the draft has been sent, since a listing may be showing them. */
export function discardPhotos(
  { mediaStore, draftPhotos },
  { photos, sentTerms },
) {
  const own = photos.filter(({ file }) => file);
  return Promise.allSettled([
    ...own.map(({ file }) => draftPhotos.discard(file)),
    sentTerms.length === 0 &&
      removeImages(
        mediaStore,
        own.map(({ url }) => url),
      ),
  ]);
}
