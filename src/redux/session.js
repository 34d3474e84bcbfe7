import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

const GUEST = { uid: null, email: null };

// Set once the user has a profile too. It is stored, so the app starts signed in without a network.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: GUEST,
  reducers: {
    signedIn: (_, { payload: { uid, email } }) => ({ uid, email }),
    signedOut: () => GUEST,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;

export const useUid = () => useSelector(state => state.session.uid);
