import 'react-native-get-random-values';
import Constants from 'expo-constants';
import { authPersistence, phoneModules } from '../../src/device/phone';
import { createLocalPush } from '../app/localPush';
import { startApp } from '../app/startApp';
import { PORTS as ports } from '../settings';
import { mediaStore } from './mediaStore';

// The emulators run on the machine that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

startApp({
  host,
  ports,
  persistence: authPersistence,
  modules: {
    ...phoneModules,
    mediaStore,
    push: createLocalPush({ host, ports }),
  },
});
