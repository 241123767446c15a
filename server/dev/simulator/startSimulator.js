import { setTimeout as delay } from 'node:timers/promises';
import { groupBy } from 'lodash-es';
import { DEVICE_TYPES, isLock, isRecorder } from '../../src/devices/deviceTypes.js';
import { MAX_REPORTS_PER_MINUTE } from '../../src/devices/reportLimit.js';
import { createInvalidError, createNotFoundError } from '../../src/errors.js';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { SimulatedDevice } from './SimulatedDevice.js';

const MODES = ['normal', 'silent', 'failing'];

const DEFAULT_OPTIONS = {
    actionDelayMs: 700,
    heartbeatIntervalMs: MINUTE_MS,
    keypadTimeoutMs: 5 * SECOND_MS,
};
const KEYPAD_POLL_INTERVAL_MS = 20;

function assertValid(condition, message) {
    if (!condition) throw createInvalidError(message);
}

function serializeChannels({ channels, hasPower, ...properties }) {
    return channels.map((channel) => ({ ...properties, hasPower, ...channel }));
}

/**
 * Connects `devices` to the broker. A method resolves once the broker has its message, which can
 * be before the server has handled it.
 *
 * @param findPairedDevices Resolves to the server's device records, each with a `siteName`.
 * @param overrides `{ mqttUrl, logger }`, and any of `DEFAULT_OPTIONS`.
 */
export async function startSimulator({ devices, findPairedDevices, ...overrides }) {
    const options = { ...DEFAULT_OPTIONS, ...overrides };
    const simulatedDevices = Object.values(groupBy(devices, 'serial')).map(
        (records) => new SimulatedDevice(records, options),
    );

    function getDevice(serial) {
        const device = simulatedDevices.find((candidate) => candidate.serial === serial);
        if (!device) throw createNotFoundError(`No simulated device has the serial ${serial}.`);
        return device;
    }

    function getLock(serial) {
        const device = getDevice(serial);
        assertValid(isLock(device.channels[0]), `${serial} is not a lock.`);
        return device;
    }

    /** A change without power is reported by the snapshot that follows the next start. */
    async function setState(serial, state, { channel: channelNumber } = {}) {
        const device = getDevice(serial);
        const channel = device.findChannel(channelNumber);
        assertValid(channel, `${serial} has no channel ${channelNumber}.`);
        assertValid(
            DEVICE_TYPES[channel.type].states.includes(state),
            `${serial} cannot be ${state}.`,
        );
        await device.sendReport(Object.assign(channel, { state, faultType: null }));
    }

    /** A `silent` device ignores commands, and a `failing` one answers them with an error. */
    function setMode(serial, mode) {
        assertValid(MODES.includes(mode), `The mode is one of ${MODES.join(', ')}, not ${mode}.`);
        getDevice(serial).mode = mode;
    }

    async function setPower(serial, hasPower) {
        const device = getDevice(serial);
        await (hasPower ? device.start() : device.stop());
    }

    async function setSitePower(siteName, hasPower) {
        const serials = (await findPairedDevices())
            .filter((device) => device.siteName === siteName)
            .map((device) => device.serial);
        assertValid(serials.length > 0, `No device is paired with a site named ${siteName}.`);
        const siteDevices = simulatedDevices.filter(({ serial }) => serials.includes(serial));
        await Promise.all(siteDevices.map(({ serial }) => setPower(serial, hasPower)));
    }

    /** Sends a heartbeat at once, so that the server need not wait for the next one. */
    async function updateProperties(serial, changes) {
        await Object.assign(getDevice(serial), changes).sendHeartbeat();
    }

    async function reportFault(serial, faultType) {
        const device = getLock(serial);
        const [channel] = device.channels;
        const state = faultType === 'forced' ? 'open' : channel.state;
        await device.sendReport(Object.assign(channel, { state, faultType }));
    }

    async function exceedReportLimit(serial) {
        const device = getDevice(serial);
        for (let index = 0; index <= MAX_REPORTS_PER_MINUTE; index += 1) {
            await device.sendReport(device.channels[0]);
        }
    }

    async function restartRecorder(serial) {
        const device = getDevice(serial);
        const [channel] = device.channels;
        assertValid(isRecorder(channel), `${serial} is not a recorder.`);
        await device.stop();
        channel.state = 'disarmed';
        await delay(options.actionDelayMs);
        await device.start();
    }

    /** Resolves to `opened`, `rejected` or `unanswered`. */
    async function enterCode(serial, code) {
        const device = getLock(serial);
        await device.sendCodeAttempt(code);
        const deadline = Date.now() + options.keypadTimeoutMs;
        while (device.keypadResult === 'waiting') {
            if (Date.now() >= deadline) device.keypadResult = 'unanswered';
            await delay(KEYPAD_POLL_INTERVAL_MS);
        }
        return device.keypadResult;
    }

    await Promise.all(simulatedDevices.map((device) => device.start()));
    return {
        /** Returns one record for each device, and for each channel of a controller. */
        getDevices: () => simulatedDevices.flatMap(serializeChannels),
        setState,
        setMode,
        setPower,
        setSitePower,
        setBattery: (serial, battery) => updateProperties(serial, { battery }),
        setClockOffset: (serial, clockOffsetMs) => updateProperties(serial, { clockOffsetMs }),
        setHeartbeatEnabled: (serial, isHeartbeatEnabled) =>
            updateProperties(serial, { isHeartbeatEnabled }),
        reportFault,
        exceedReportLimit,
        restartRecorder,
        enterCode,
        stop: () => Promise.all(simulatedDevices.map((device) => device.stop())),
    };
}
