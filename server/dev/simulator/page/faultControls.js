import { createButton, createElement, postAction } from './dom.js';

// Each option is `[value, label]`. `property` names the value in the status and the request body.
const SETTINGS = [
    {
        label: 'Commands',
        path: 'mode',
        property: 'mode',
        options: [
            ['normal', 'Normal'],
            ['silent', 'Silent'],
            ['failing', 'Failing'],
        ],
    },
    {
        label: 'Power',
        path: 'power',
        property: 'hasPower',
        options: [
            [true, 'On'],
            [false, 'Cut'],
        ],
    },
    {
        label: 'Heartbeats',
        path: 'heartbeat',
        property: 'isHeartbeatEnabled',
        options: [
            [true, 'Sent'],
            [false, 'Stopped'],
        ],
    },
    {
        label: 'Clock',
        path: 'clock',
        property: 'clockOffsetMs',
        options: [
            [0, 'Correct'],
            [-12_000, '12 s slow'],
            [12_000, '12 s fast'],
            [-600_000, '10 min slow'],
            [600_000, '10 min fast'],
        ],
    },
];

/** Returns a labelled `control` that shows `property`, except while it has the focus. */
function createField(control, { label, property }) {
    return {
        element: createElement('label', {}, label, control),
        update(device) {
            if (document.activeElement !== control) {
                control.value = JSON.stringify(device[property]);
            }
        },
    };
}

function createSelectField(serial, setting) {
    const options = setting.options.map(
        ([value, label]) => new Option(label, JSON.stringify(value)),
    );
    const select = createElement('select', { ariaLabel: setting.label }, ...options);
    select.addEventListener('change', () =>
        postAction(setting.path, { serial, [setting.property]: JSON.parse(select.value) }),
    );
    return createField(select, setting);
}

function createBatteryField(serial) {
    const input = createElement('input', { type: 'number', min: 0, max: 100, required: true });
    input.addEventListener('change', () => {
        if (input.reportValidity()) postAction('battery', { serial, battery: input.valueAsNumber });
    });
    return createField(input, { label: 'Battery (%)', property: 'battery' });
}

export function createFaultControls({ serial, type, battery }, { isLock }) {
    const fields = SETTINGS.map((setting) => createSelectField(serial, setting));
    if (battery !== null) fields.push(createBatteryField(serial));

    const buttons = [createButton('Report burst', () => postAction('report-burst', { serial }))];
    if (type === 'cctv') {
        buttons.push(createButton('Restart', () => postAction('restart', { serial })));
    }
    if (isLock) {
        buttons.push(
            createButton('Force open', () => postAction('fault', { serial, faultType: 'forced' })),
            createButton('Jam', () => postAction('fault', { serial, faultType: 'jammed' })),
        );
    }

    const element = createElement(
        'details',
        {},
        createElement('summary', {}, 'Faults'),
        ...fields.map((field) => field.element),
        createElement('div', { className: 'fault-buttons' }, ...buttons),
    );
    return { element, update: (device) => fields.forEach((field) => field.update(device)) };
}
