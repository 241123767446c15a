import { createButton, createElement, postAction } from './dom.js';
import { createFaultControls } from './faultControls.js';

const LOCK_TYPES = ['padlock', 'keybox'];
const TYPE_LABELS = {
    cctv: 'CCTV recorder',
    padlock: 'Padlock',
    keybox: 'Key box',
    ioController: 'Controller',
    contactSensor: 'Contact sensor',
    floodSensor: 'Flood sensor',
    otherSensor: 'Other sensor',
};
const KEYPAD_LABELS = {
    waiting: 'Checking the code…',
    opened: 'Code accepted: opened',
    rejected: 'Code rejected',
    unanswered: 'The server did not answer',
};
const LOW_BATTERY_PERCENTAGE = 20;

const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

function listWarnings(device) {
    return [
        !device.hasPower && 'No power',
        device.mode !== 'normal' && capitalize(device.mode),
        device.faultType && capitalize(device.faultType),
        !device.isHeartbeatEnabled && 'No heartbeats',
        device.clockOffsetMs !== 0 && 'Wrong clock',
        device.battery !== null && device.battery < LOW_BATTERY_PERCENTAGE && 'Low battery',
    ].filter(Boolean);
}

function createKeypad({ serial }) {
    const input = createElement('input', {
        ariaLabel: 'Keypad code',
        placeholder: 'Keypad code',
        inputMode: 'numeric',
        autocomplete: 'off',
        required: true,
    });
    const button = createElement('button', { className: 'primary' }, 'Enter');
    const result = createElement('p', { role: 'status', className: 'keypad-result' });
    const element = createElement(
        'form',
        {},
        createElement('div', { className: 'field-row' }, input, button),
        result,
    );
    element.addEventListener('submit', async (event) => {
        event.preventDefault();
        button.disabled = true;
        if (await postAction('code', { serial, code: input.value.trim() })) input.value = '';
        button.disabled = false;
    });

    function update({ keypadResult }) {
        if (!keypadResult || result.dataset.result === keypadResult) return;
        result.dataset.result = keypadResult;
        result.textContent = KEYPAD_LABELS[keypadResult];
    }
    return { element, update };
}

function createStateSwitch({ serial, channel, states }) {
    const buttons = states.map((state) => {
        const button = createButton(capitalize(state), () =>
            postAction('state', { serial, channel, state }),
        );
        return Object.assign(button, { value: state });
    });
    const element = createElement('div', { className: 'state-switch' }, ...buttons);

    function update({ state }) {
        for (const button of buttons) button.ariaPressed = String(button.value === state);
    }
    return { element, update };
}

/** Returns `{ element, update }`. Updating in place keeps the focus and typed text. */
export function createDeviceCard(device) {
    const { serial, channel, type, name } = device;
    const isLock = LOCK_TYPES.includes(type);
    const title = name ?? serial;
    const subtitle = [TYPE_LABELS[type], name && serial, channel && `channel ${channel}`];
    const controls = [createStateSwitch(device), ...(isLock ? [createKeypad(device)] : [])];
    const faultControls = createFaultControls(device, { isLock });
    const warnings = createElement('p', { className: 'warnings' });
    const element = createElement(
        'article',
        { className: 'card device', ariaLabel: title },
        createElement(
            'div',
            {},
            createElement('h3', {}, title),
            createElement('p', { className: 'secondary' }, subtitle.filter(Boolean).join(' · ')),
        ),
        ...controls.map((control) => control.element),
        warnings,
        faultControls.element,
    );

    function update(latestDevice) {
        warnings.textContent = listWarnings(latestDevice).join(' · ');
        element.classList.toggle('unpowered', !latestDevice.hasPower);
        for (const control of [...controls, faultControls]) control.update(latestDevice);
    }
    return { element, update };
}
