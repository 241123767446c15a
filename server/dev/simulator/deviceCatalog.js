import { uniqBy } from 'lodash-es';
import { queryRows } from '../../src/database/query.js';
import { SAMPLE_SITES } from '../seed/sampleSites.js';

const MAINS_POWERED_TYPES = ['cctv', 'ioController'];

const SPARE_DEVICES = [
    { serial: 'CCTV-9001', type: 'cctv', state: 'disarmed' },
    { serial: 'CCTV-9002', type: 'cctv', state: 'disarmed' },
    { serial: 'PL-9001', type: 'padlock', state: 'closed' },
    { serial: 'KB-9001', type: 'keybox', state: 'closed' },
    { serial: 'IO-9001', channel: 1, type: 'ioController', state: 'off' },
    { serial: 'IO-9001', channel: 2, type: 'ioController', state: 'off' },
    { serial: 'CS-9001', type: 'contactSensor', state: 'closed' },
    { serial: 'FS-9001', type: 'floodSensor', state: 'dry' },
    { serial: 'OS-9001', type: 'otherSensor', state: 'off' },
];

export const getDeviceKey = ({ serial, channel }) => `${serial}/${channel ?? 0}`;

export function findPairedDevices(pool) {
    return queryRows(
        pool,
        `SELECT devices.*, sites.name AS site_name
         FROM devices JOIN sites ON sites.id = devices.site_id
         ORDER BY devices.created_at`,
    );
}

/** Fills absent readings with healthy values, which differ by `index` and are the same each run. */
function addTelemetry(device, index) {
    const battery = MAINS_POWERED_TYPES.includes(device.type) ? null : 96 - ((index * 7) % 40);
    return {
        ...device,
        battery: device.battery ?? battery,
        signalStrength: device.signalStrength ?? 92 - ((index * 11) % 35),
    };
}

/** Returns the devices to simulate. One that has reported before resumes its stored state. */
export function listSimulatedDevices(pairedDevices) {
    const reportedDevices = pairedDevices.filter(({ state }) => state !== 'unknown');
    const sampleDevices = SAMPLE_SITES.flatMap((site) => site.devices);
    const devices = [...reportedDevices, ...sampleDevices, ...SPARE_DEVICES];
    return uniqBy(devices, getDeviceKey).map(addTelemetry);
}
