import { createSelector, createSlice } from '@reduxjs/toolkit';

const NO_SHELF = { drafts: {}, lastChoices: {} };

const shelfOf = (state, uid) =>
  (state[uid] ??= { drafts: {}, lastChoices: {} });

// One shelf per account: its drafts, and the delivery and payment that it last published with.
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved: {
      prepare: (uid, draft) => ({
        payload: { uid, draft: { ...draft, savedAt: Date.now() } },
      }),
      reducer(state, { payload: { uid, draft } }) {
        shelfOf(state, uid).drafts[draft.id] = draft;
      },
    },
    draftRemoved(state, { payload: { uid, id } }) {
      delete shelfOf(state, uid).drafts[id];
    },
    choicesRemembered(state, { payload: { uid, ...choices } }) {
      Object.assign(shelfOf(state, uid).lastChoices, choices);
    },
    shelfRemoved(state, { payload: uid }) {
      delete state[uid];
    },
  },
});

export const { draftSaved, draftRemoved, choicesRemembered, shelfRemoved } =
  draftsSlice.actions;

export const selectShelf = state => state.drafts[state.session.uid] ?? NO_SHELF;

export const selectDrafts = createSelector(
  state => selectShelf(state).drafts,
  drafts => Object.values(drafts).sort((a, b) => b.savedAt - a.savedAt),
);
