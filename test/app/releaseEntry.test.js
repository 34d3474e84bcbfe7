import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLastNotificationResponse } from 'expo-notifications';
import { Image } from 'react-native';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-linking', () => ({ createURL: path => `klubbslag://${path}` }));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => () => {},
}));
jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => {});
jest.useFakeTimers();

const CARD = {
  id: 'a',
  sellerId: 's',
  title: 'Pinnstol i björk',
  imageUrl: 'file:///a.jpg',
  format: 'fixed',
  currentPrice: 1200,
  bidCount: 0,
  endsAt: null,
};

// Hermes lacks these.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
])
  delete Intl[name];
delete Array.prototype.toSorted;

test('a missing setting is named', () => {
  expect(require('../../src/device/settings').firebaseSettings).toThrow(
    'lacks the setting EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});

test('the release entry starts, follows a tapped notification, and opens an item', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  const result = { now: Date.now(), items: [CARD], cursor: null };
  globalThis.fetch = jest.fn(async () => ({
    status: 200,
    json: async () => ({ result }),
  }));
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: 'order/a' } } } },
  });

  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  expect(
    await screen.findByText('You are browsing as a guest'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Order' })).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press((await screen.findAllByText(CARD.title))[0]);
  expect(await screen.findByTestId('price')).toHaveTextContent('1 200 kr');
  fireEvent.press(screen.getByLabelText('Enlarge photo 1'));
  expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledWith(
    'https://europe-west1-project.cloudfunctions.net/searchListings',
    expect.anything(),
  );
});
