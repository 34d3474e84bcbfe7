import { createContext, use } from 'react';

/**
 * What an entry point hands to App. Whatever fails for a reason that the user can act on throws a
 * Refusal, such as `camera_denied` or `photos_denied`.
 *
 * requestGoogleIdToken()            → the token, or null if the user backs out
 * pickPhotos(source, limit)         → [{ uri, type }] from 'camera' or 'library'; [] if cancelled
 * pickAndCrop({ width, height })    → { uri, type }, or null if cancelled
 * share(message), openSettings()
 *
 * draftPhotos, files that outlive a restart:
 *   keep(uri, name), uriOf(name) → a uri to show or upload, discard(name)
 * mediaStore (MediaStore), which may be absent:
 *   upload(localUri, kind, onProgress?) → its URL. `kind` is listing, avatar or cover; progress is 0 to 1.
 *   remove(url)
 * push (the device side of PushService):
 *   register() → this device's token, or null if notifications are denied
 *   unregister() stops pushes to this device
 *   onReceive(handler) → a function that unsubscribes. The handler gets { title, body, path, tapped }.
 *
 * <Pager style onPageChange>, <PhotoViewer urls index Header onClose>,
 * <DateTimeInput label value min max onChange> with times in epoch milliseconds
 */
export const DeviceContext = createContext(null);

export const useDevice = () => use(DeviceContext);
