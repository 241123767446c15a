import { createDeviceCard } from './deviceCard.js';
import { createButton, createElement, postAction } from './dom.js';

const POLL_INTERVAL_MS = 300;

const cardsByKey = new Map();
const shownMessageIds = new Set();
let shownPairings;

function createSitePowerButtons(siteName) {
    return [
        createButton('Cut power', () => postAction('site-power', { siteName, hasPower: false })),
        createButton('Restore power', () => postAction('site-power', { siteName, hasPower: true })),
    ];
}

function createGroup(siteName, devices) {
    const title = siteName ?? 'Spare devices';
    const controls = siteName
        ? createSitePowerButtons(siteName)
        : [
              createElement(
                  'p',
                  { className: 'secondary' },
                  'Pair one in the app by its serial number.',
              ),
          ];
    const cards = devices.map((device) => {
        const card = createDeviceCard(device);
        cardsByKey.set(device.key, card);
        return card.element;
    });
    return createElement(
        'section',
        { ariaLabel: title },
        createElement(
            'div',
            { className: 'group-header' },
            createElement('h2', {}, title),
            ...controls,
        ),
        createElement('div', { className: 'devices' }, ...cards),
    );
}

function showDevices(devices) {
    const pairings = JSON.stringify(
        devices.map(({ key, name, siteName }) => [key, name, siteName]),
    );
    if (pairings !== shownPairings) {
        shownPairings = pairings;
        const devicesBySiteName = Map.groupBy(devices, (device) => device.siteName);
        const groups = [...devicesBySiteName].map((entry) => createGroup(...entry));
        document.getElementById('groups').replaceChildren(...groups);
    }
    for (const device of devices) cardsByKey.get(device.key).update(device);
}

function createMessage({ subject, to, receivedAt, text, html }) {
    const time = new Date(receivedAt).toLocaleTimeString('en-GB', { timeStyle: 'short' });
    // An empty `sandbox` allows no script, form or navigation.
    const body = html
        ? createElement('iframe', { sandbox: '', title: subject, srcdoc: html })
        : createElement('pre', {}, text);
    return createElement(
        'details',
        { className: 'card message' },
        createElement(
            'summary',
            {},
            createElement('h3', {}, subject),
            createElement('p', { className: 'secondary' }, `${time} · to ${to.join(', ')}`),
        ),
        body,
    );
}

function showMessages(messages) {
    const newMessages = messages.filter(({ id }) => !shownMessageIds.has(id));
    for (const { id } of newMessages) shownMessageIds.add(id);
    document.getElementById('messages').prepend(...newMessages.map(createMessage));
    document.getElementById('empty-inbox').hidden = shownMessageIds.size > 0;
}

async function fetchStatus() {
    const response = await fetch('/api/status').catch(() => null);
    return response?.ok ? response.json() : null;
}

async function pollStatus() {
    try {
        const status = await fetchStatus();
        document.getElementById('offline').hidden = status !== null;
        if (status) {
            showDevices(status.devices);
            showMessages(status.messages);
        }
    } finally {
        setTimeout(pollStatus, POLL_INTERVAL_MS);
    }
}

pollStatus();
