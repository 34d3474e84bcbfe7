import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { findProblems, termsOf } from '../../src/components/sell/terms';
import { draftPhotos } from '../../src/device/draftPhotos';
import { selectDrafts } from '../../src/redux/drafts';
import { serializeWithinBounds } from '../../src/services/cache';
import { uploadImage } from '../../src/services/media';
import storedInFormat1 from './storedInFormat1.json';

test('a draft stored in format 1 opens whole and can be published', async () => {
  await AsyncStorage.multiSet(
    Object.entries(storedInFormat1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  const { store } = require('../../src/redux/store');
  await waitFor(() => expect(store.getState().storage.loaded).toBe(true));

  const [draft] = selectDrafts(store.getState());
  expect(findProblems(draft, { now: Date.now() })).toEqual({});
  expect(termsOf(draft)).toMatchObject({
    title: 'Byrå i teak',
    startPrice: 1200,
    durationDays: 7,
    shipping: ['dhl-paket-1kg'],
    parcel: { heightCm: 12.5 },
  });
});

test("a draft's photo outlives the picker's temporary file", async () => {
  const temporary = new File(Paths.cache, 'picked.jpeg');
  temporary.write('picture');
  await draftPhotos.keep(temporary.uri, 'kept.jpeg');
  temporary.delete();
  const kept = new File(await draftPhotos.uriOf('kept.jpeg'));
  expect(await kept.text()).toBe('picture');
  await draftPhotos.discard('kept.jpeg');
  expect(kept.exists).toBe(false);
});

test('the stored cache is bounded, and keeps what is pinned and what is newest', () => {
  const queries = Array.from({ length: 100 }, (_, n) => ({
    queryKey: [n],
    meta: { pinned: n === 0 },
    state: { dataUpdatedAt: n, data: 'x'.repeat(190_000) },
  }));
  const stored = JSON.parse(
    serializeWithinBounds({ clientState: { queries } }),
  );
  expect(
    stored.clientState.queries.flatMap(({ queryKey }) => queryKey),
  ).toEqual([0, 99, 98]);
});

test('an upload fails without a MediaStore, and when it stalls, but not when it is slow', async () => {
  jest.useFakeTimers();
  const reportingEvery = ms => ({
    upload: (_uri, _kind, onProgress) =>
      new Promise(resolve => {
        setInterval(onProgress, ms, 0.5);
        setTimeout(resolve, 60_000, 'url');
      }),
  });
  const outcomes = [
    undefined,
    reportingEvery(16_000),
    reportingEvery(10_000),
  ].map(store => uploadImage(store).catch(({ reason }) => reason));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await Promise.all(outcomes)).toEqual([
    'no_media_store',
    'upload_failed',
    'url',
  ]);
});
