import { Linking, Share } from 'react-native';
import { DateTimeInput } from './DateTimeInput';
import { draftPhotos } from './draftPhotos';
import { Pager, PhotoViewer } from './gallery';
import { pickAndCrop, pickPhotos } from './pickers';

export { authPersistence } from '../services/auth/phonePersistence';

/** What every entry point on a phone hands in. */
export const phoneModules = {
  DateTimeInput,
  Pager,
  PhotoViewer,
  draftPhotos,
  pickAndCrop,
  pickPhotos,
  openSettings: () => Linking.openSettings(),
  share: message => Share.share({ message }),
};
