import { COLORS } from './colors';

export const STACK_OPTIONS = {
    headerShown: false,
    contentStyle: { backgroundColor: COLORS.screen },
    // The full-screen back swipe of iOS would compete with the lock sliders.
    fullScreenGestureEnabled: false,
};
