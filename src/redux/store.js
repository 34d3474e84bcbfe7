import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import i18n from '../locales';
import { draftsSlice } from './drafts';
import { interruptedSlice } from './interrupted';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { storageFailed, storageSlice } from './storage';

const STORED = [sessionSlice, preferencesSlice, draftsSlice];

export const store = configureStore({
  reducer: rememberReducer(
    combineSlices(...STORED, interruptedSlice, storageSlice),
  ),
  enhancers: defaults =>
    defaults().concat(
      rememberEnhancer(
        AsyncStorage,
        STORED.map(({ name }) => name),
        {
          // The number is the stored format's version.
          prefix: 'klubbslag.1.',
          errorHandler: () => store.dispatch(storageFailed()),
        },
      ),
    ),
});

store.subscribe(() => {
  const { language } = store.getState().preferences;
  if (language && language !== i18n.language) i18n.changeLanguage(language);
});
