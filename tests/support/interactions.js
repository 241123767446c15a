import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Presses the element once it exists and is enabled. */
export async function press(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `date` in the open date and time picker. */
export async function pickDate(date) {
    fireEvent(await screen.findByLabelText(/ picker$/), 'select', new Date(date));
}

export function changeAppState(appState) {
    AppState.currentState = appState;
    const handlers = AppState.addEventListener.mock.calls
        .filter(([type]) => type === 'change')
        .map(([, handler]) => handler);
    act(() => handlers.forEach((handler) => handler(appState)));
}
