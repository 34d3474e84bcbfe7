import { Refusal, refuseUnless } from '@klubbslag/functions/rules/refusal';
import { TIMEOUT_MS } from '..';

/** A slow upload may take its time; one that makes no progress for 15 seconds has failed. */
export async function uploadImage(mediaStore, uri, kind, onProgress) {
  refuseUnless(mediaStore, 'no_media_store');
  let timer;
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Refusal('upload_failed'));
    const advance = share => {
      clearTimeout(timer);
      timer = setTimeout(fail, TIMEOUT_MS);
      onProgress?.(share);
    };
    advance(0);
    mediaStore.upload(uri, kind, advance).then(resolve, fail);
  }).finally(() => clearTimeout(timer));
}

/** Nothing shows these images any longer, so failing to remove one fails nothing else. */
export const removeImages = (mediaStore, urls) =>
  Promise.allSettled(urls.filter(Boolean).map(url => mediaStore?.remove(url)));
