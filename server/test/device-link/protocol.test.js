import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    getDeviceTopic,
    MESSAGE_TYPES,
    parseDeviceMessage,
} from '../../src/device-link/protocol.js';
import { REPORTED_STATES } from '../../src/devices/deviceTypes.js';

const PROPERTY_OPTIONS = { seed: 1042, numRuns: 500 };
const REPORT = { reportId: randomUUID(), reportedAt: '2027-01-11T12:00:00Z', state: 'open' };

const reportArbitrary = fc.record(
    {
        reportId: fc.uuid(),
        reportedAt: fc
            .date({ min: new Date('1970-01-01'), max: new Date('2999-01-01') })
            .map((date) => date.toISOString()),
        state: fc.constantFrom(...REPORTED_STATES),
        commandId: fc.uuid(),
        errorMessage: fc.string({ maxLength: 200 }),
        faultType: fc.constantFrom('forced', 'jammed'),
        isSnapshot: fc.boolean(),
        channel: fc.integer({ min: 1, max: 64 }),
        battery: fc.integer({ min: 0, max: 100 }),
        signalStrength: fc.integer({ min: 0, max: 100 }),
    },
    { requiredKeys: ['reportId', 'reportedAt', 'state'] },
);

// Each part runs past its valid range.
const instantTextArbitrary = fc
    .tuple(
        ...[13, 32, 25, 61, 61, 25].map((max) => fc.nat(max).map((n) => `${n}`.padStart(2, '0'))),
    )
    .map(
        ([month, day, hour, minute, second, offset]) =>
            `2027-${month}-${day}T${hour}:${minute}:${second}+${offset}:00`,
    );

const parsePayload = (messageType, payload) =>
    parseDeviceMessage(getDeviceTopic('PL-1042', messageType), Buffer.from(payload));
const parseReport = (fields) =>
    parsePayload('report', JSON.stringify({ ...REPORT, ...fields })).body;

/** Returns undefined for a deliberate rejection, and rethrows a crash such as a TypeError. */
function catchRejection(parse) {
    try {
        return parse();
    } catch (error) {
        if (error.constructor !== Error) throw error;
        return undefined;
    }
}

test('every valid report is parsed unchanged', () => {
    const property = fc.property(reportArbitrary, (report) => {
        assert.deepEqual(parseReport(report), { ...report });
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary bytes and JSON are rejected without a crash', () => {
    const payloadArbitrary = fc.oneof(fc.uint8Array(), fc.json());
    const property = fc.property(
        fc.constantFrom(...MESSAGE_TYPES),
        payloadArbitrary,
        (messageType, payload) => {
            assert.equal(
                catchRejection(() => parsePayload(messageType, payload)),
                undefined,
            );
        },
    );

    fc.assert(property, PROPERTY_OPTIONS);
});

test('every accepted reportedAt is a valid Date', () => {
    const property = fc.property(instantTextArbitrary, (reportedAt) => {
        fc.pre(catchRejection(() => parseReport({ reportedAt })) !== undefined);
        assert.ok(Number.isFinite(Date.parse(reportedAt)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('null and unknown fields are dropped', () => {
    assert.deepEqual(parseReport({ commandId: null, firmware: '2.1' }), REPORT);
});

test('an upper-case UUID is lower-cased', () => {
    assert.deepEqual(parseReport({ reportId: REPORT.reportId.toUpperCase() }), REPORT);
});

test('a rejection names the invalid field', () => {
    assert.throws(() => parseReport({ battery: 101 }), /report\/battery/);
});

test('text that PostgreSQL cannot store is rejected', () => {
    assert.throws(() => parseReport({ errorMessage: 'Jam\u0000' }), /errorMessage/);
});

test('a rejection does not quote an access code', () => {
    assert.throws(() => parsePayload('code-attempt', '{"code":00421700}'), {
        message: 'Payload is not JSON',
    });
});

test('a command topic is not a device message', () => {
    assert.throws(() => parsePayload('command', '{}'), /not a device topic/);
});
