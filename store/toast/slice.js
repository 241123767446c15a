import { createSlice, nanoid } from '@reduxjs/toolkit';
import { getErrorMessage } from '../../utils/errors';

export const toastSlice = createSlice({
    name: 'toast',
    initialState: { current: null },
    reducers: {
        toastShown: {
            /** @param toast `{ tone: 'success' | 'warning' | 'error', title, message? }` */
            prepare: (toast) => ({ payload: { ...toast, id: nanoid() } }),
            reducer: (state, { payload: toast }) => ({ current: toast }),
        },
        toastExpired: () => ({ current: null }),
    },
    selectors: { selectToast: (state) => state.current },
});

export const { toastShown, toastExpired } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

export const errorToastShown = (error) =>
    toastShown({ tone: 'error', title: getErrorMessage(error) });
