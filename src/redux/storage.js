import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { loaded: false, failed: false },
  reducers: { storageFailed: state => void (state.failed = true) },
  extraReducers: builder =>
    builder.addCase(REMEMBER_REHYDRATED, state => void (state.loaded = true)),
});

export const { storageFailed } = storageSlice.actions;
