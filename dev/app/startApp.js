import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import App from '../../App';
import { connectFirebase } from '../../src/services';
import { PROJECT_ID } from '../settings';
import { AccountChooser, chooseTestAccount } from './AccountChooser';

/** Starts the app against the emulators, with test accounts in place of Google. */
export function startApp({ host, ports, persistence, modules }) {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const { auth, db, functions } = connectFirebase(
    { projectId: PROJECT_ID, apiKey: 'none' },
    persistence,
  );
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  const device = { ...modules, requestGoogleIdToken: chooseTestAccount };
  registerRootComponent(() => (
    <>
      <App device={device} />
      <AccountChooser />
    </>
  ));
}
