import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import appConfig from '../../app.config';
import { requestGoogleIdToken } from '../../src/device/googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'se.klubbslag.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async () => 'digest',
}));

Object.assign(process.env, {
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
});

const googleAnswers = answer =>
  openAuthSessionAsync.mockImplementation(async (url, redirect) => ({
    type: 'success',
    url: `${redirect}?${answer}&state=${new URL(url).searchParams.get('state')}`,
  }));

test("the code comes back on one of the app's schemes, and is traded for the id token", async () => {
  googleAnswers('code=abc');
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
  expect(await requestGoogleIdToken()).toBe('id-token');

  const asked = Object.fromEntries(
    new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
  );
  expect(asked).toMatchObject({
    client_id: `${Platform.OS}-client`,
    response_type: 'code',
    code_challenge_method: 'S256',
  });
  expect(appConfig.scheme.map(scheme => `${scheme}:/oauthredirect`)).toContain(
    asked.redirect_uri,
  );
  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    code: 'abc',
    extraParams: { code_verifier: expect.any(String) },
  });
});

test('cancelling or refusing gives no token', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await requestGoogleIdToken()).toBeNull();
  googleAnswers('error=access_denied');
  expect(await requestGoogleIdToken()).toBeNull();
});

test('an unreachable Google reads as being offline', async () => {
  googleAnswers('code=abc');
  exchangeCodeAsync.mockRejectedValue(new TypeError('Network request failed'));
  await expect(requestGoogleIdToken()).rejects.toMatchObject({
    reason: 'offline',
  });
});
