import '@expo/metro-runtime';
import { browserLocalPersistence } from 'firebase/auth';
import { createLocalPush } from '../app/localPush';
import { startApp } from '../app/startApp';
import { PORTS } from '../settings';
import { DateTimeInput } from './DateTimeInput';
import { Pager, PhotoViewer } from './gallery';
import { pickAndCrop, pickPhotos } from './pickers';
import { createMediaStore, draftPhotos } from './storage';

const host = '127.0.0.1';
// Tests have emulators of their own, and say where before the page loads.
const ports = window.klubbslagPorts ?? PORTS;

// To try a denied permission: localStorage.denied = 'notifications camera photos'
const isAllowed = permission => !localStorage.denied?.includes(permission);

startApp({
  host,
  ports,
  persistence: browserLocalPersistence,
  modules: {
    DateTimeInput,
    Pager,
    PhotoViewer,
    draftPhotos,
    pickAndCrop,
    pickPhotos: (source, limit) => pickPhotos(source, limit, isAllowed),
    mediaStore: createMediaStore(`http://${host}:${ports.standIns}`),
    push: createLocalPush({
      host,
      ports,
      isAllowed: () => isAllowed('notifications'),
    }),
    openSettings: () =>
      window.confirm('Settings: allow everything?') &&
      localStorage.removeItem('denied'),
    share: message => window.prompt('Share', message),
  },
});
