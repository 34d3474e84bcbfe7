import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { requestGoogleIdToken } from './src/device/googleSignIn';
import { authPersistence, phoneModules } from './src/device/phone';
import { push } from './src/device/push';
import { firebaseSettings } from './src/device/settings';
import { connectFirebase } from './src/services';

connectFirebase(firebaseSettings(), authPersistence);

// Hand a MediaStore in as `mediaStore` here. Without one, uploads fail and drafts are kept.
const device = { ...phoneModules, requestGoogleIdToken, push };

registerRootComponent(() => <App device={device} />);
