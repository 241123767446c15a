import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { STATE_BY_ACTION } from '../../src/devices/deviceTypes.js';
import { connectDevice } from './connectDevice.js';

const FAILURE_MESSAGE = 'The device reported a hardware fault.';

/** The firmware of one serial. A controller has several channels; other devices have one. */
export class SimulatedDevice {
    mode = 'normal';
    clockOffsetMs = 0;
    isHeartbeatEnabled = true;
    /** Null before the first attempt, then `waiting`, `opened`, `rejected` or `unanswered`. */
    keypadResult = null;

    #options;
    #connection;
    #heartbeatTimer;
    #handledCommandIds = new Set();

    /**
     * @param devices The records that share one serial.
     * @param options `{ mqttUrl, logger, actionDelayMs, heartbeatIntervalMs }`
     */
    constructor(devices, options) {
        const [{ serial, battery = null, signalStrength = null }] = devices;
        Object.assign(this, { serial, battery, signalStrength });
        this.channels = devices.map(({ channel = null, type, state, faultType = null }) => ({
            channel,
            type,
            state,
            faultType,
        }));
        this.#options = options;
    }

    get hasPower() {
        return this.#connection !== undefined;
    }

    async start() {
        if (this.hasPower) return;
        this.#connection = await connectDevice(this.serial, {
            ...this.#options,
            onCommand: (command) => this.#handleCommand(command),
        });
        clearInterval(this.#heartbeatTimer);
        this.#heartbeatTimer = setInterval(
            () => this.sendHeartbeat(),
            this.#options.heartbeatIntervalMs,
        );
        for (const channel of this.channels) await this.sendReport(channel, { isSnapshot: true });
    }

    async stop() {
        const connection = this.#connection;
        this.#connection = undefined;
        clearInterval(this.#heartbeatTimer);
        await connection?.drop();
    }

    findChannel(channelNumber = null) {
        return this.channels.find(({ channel }) => channel === channelNumber);
    }

    async sendReport({ channel, state, faultType }, fields) {
        await this.#connection?.publish('report', {
            reportId: randomUUID(),
            reportedAt: this.#getNow(),
            state,
            channel: channel ?? undefined,
            faultType: faultType ?? undefined,
            ...this.#getTelemetry(),
            ...fields,
        });
    }

    async sendHeartbeat() {
        if (!this.isHeartbeatEnabled) return;
        await this.#connection?.publish('heartbeat', {
            sentAt: this.#getNow(),
            ...this.#getTelemetry(),
        });
    }

    async sendCodeAttempt(code) {
        this.keypadResult = 'waiting';
        await this.#connection?.publish('code-attempt', { code, attemptedAt: this.#getNow() });
    }

    #getNow() {
        return new Date(Date.now() + this.clockOffsetMs);
    }

    #getTelemetry() {
        return {
            battery: this.battery ?? undefined,
            signalStrength: this.signalStrength ?? undefined,
        };
    }

    #settleKeypad(result) {
        if (this.keypadResult === 'waiting') this.keypadResult = result;
    }

    async #handleCommand({ commandId, action, expiresAt, channel: channelNumber }) {
        const channel = this.findChannel(channelNumber);
        const isCurrent = new Date(expiresAt) > this.#getNow();
        if (!channel || !isCurrent || this.mode === 'silent') return;
        if (this.#handledCommandIds.has(commandId)) return;
        this.#handledCommandIds.add(commandId);

        if (action === 'reportState') await this.sendReport(channel, { isSnapshot: true });
        else if (action === 'rejectCode') this.#settleKeypad('rejected');
        else await this.#runAction(channel, { commandId, action });
    }

    async #runAction(channel, { commandId, action }) {
        const connection = this.#connection;
        await delay(this.#options.actionDelayMs, undefined, { ref: false });
        // A power cut during the delay abandons the action.
        if (connection !== this.#connection) return;

        if (this.mode === 'failing') {
            await this.sendReport(channel, { commandId, errorMessage: FAILURE_MESSAGE });
            return;
        }
        Object.assign(channel, { state: STATE_BY_ACTION[action], faultType: null });
        await this.sendReport(channel, { commandId });
        if (action === 'open') this.#settleKeypad('opened');
    }
}
