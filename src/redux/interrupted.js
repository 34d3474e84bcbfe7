import { createSlice } from '@reduxjs/toolkit';

// What a guest was about to do when sign-in opened: { action, listingId }.
export const interruptedSlice = createSlice({
  name: 'interrupted',
  initialState: {},
  reducers: { interrupted: (_, { payload }) => payload },
});

export const { interrupted } = interruptedSlice.actions;
