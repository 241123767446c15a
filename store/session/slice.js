import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

const initialState = { token: null, user: null, isSigningIn: false, errorMessage: null };

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        signInRequested: () => ({ ...initialState, isSigningIn: true }),
        signInDismissed: () => initialState,
        signInFailed: (state, { payload: errorMessage }) => ({ ...initialState, errorMessage }),
        signedIn: (state, { payload: { token, user } }) => ({ ...initialState, token, user }),
        signedOut: (state, { payload: errorMessage = null }) => ({ ...initialState, errorMessage }),
        userLoaded(state, { payload: user }) {
            state.user = user;
        },
    },
    selectors: {
        selectToken: (state) => state.token,
        selectUser: (state) => state.user,
        selectIsSigningIn: (state) => state.isSigningIn,
        selectSignInError: (state) => state.errorMessage,
    },
});

export const signOutRequested = createAction('session/signOutRequested');
export const sessionExpired = createAction('session/sessionExpired');

export const { signInRequested, signInDismissed, signInFailed, signedIn, signedOut, userLoaded } =
    sessionSlice.actions;
export const { selectToken, selectUser, selectIsSigningIn, selectSignInError } =
    sessionSlice.selectors;

export const isSessionChange = isAnyOf(signedIn, signedOut);
