import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

const MOST_RECENT_SEARCHES = 8;

const forgetSearches = state => void (state.recentSearches = []);

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, recentSearches: [], tradesSegment: 'buying' },
  reducers: {
    languageChosen: (state, { payload }) => void (state.language = payload),
    segmentChosen: (state, { payload }) => void (state.tradesSegment = payload),
    searched(state, { payload: text }) {
      const others = state.recentSearches.filter(
        old => old.toLowerCase() !== text.toLowerCase(),
      );
      state.recentSearches = [text, ...others].slice(0, MOST_RECENT_SEARCHES);
    },
    searchesCleared: forgetSearches,
  },
  extraReducers: builder => builder.addCase(signedOut, forgetSearches),
});

export const { languageChosen, segmentChosen, searched, searchesCleared } =
  preferencesSlice.actions;
