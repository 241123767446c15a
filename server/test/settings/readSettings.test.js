import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'lodash-es';
import { readSettings } from '../../src/settings.js';

const ENVIRONMENT = {
    DATABASE_URL: 'postgres://palisade@127.0.0.1/palisade',
    MQTT_URL: 'mqtts://broker.example.com',
    OIDC_ISSUER: 'https://id.example.com',
    OIDC_CLIENT_ID: 'palisade',
    SMTP_URL: 'smtps://mail.example.com',
    MAIL_FROM: 'Palisade <palisade@example.com>',
    PUBLIC_URL: 'https://palisade.example.com',
    ADMIN_EMAILS: 'owner@example.com',
    SECRET_KEY: 'ab'.repeat(32),
};

const INVALID_VALUES = [
    ['DATABASE_URL', 'mysql://127.0.0.1/palisade'],
    ['MQTT_URL', 'broker.example.com'],
    ['OIDC_ISSUER', 'http://id.example.com'],
    ['OIDC_ISSUER', 'http://localhost.example.com'],
    ['OIDC_CLIENT_ID', ''],
    ['SMTP_URL', 'https://mail.example.com'],
    ['MAIL_FROM', 'Palisade'],
    ['PUBLIC_URL', 'palisade.example.com'],
    ['ADMIN_EMAILS', ''],
    ['ADMIN_EMAILS', 'owner@example.com; deputy@example.com'],
    ['SECRET_KEY', 'abcd'],
    ['RTSP_ALLOWED_NETWORKS', '10.0.0.0/8, 192.168.1.0'],
    ['TRUSTED_PROXIES', 'proxy.example.com'],
    ['HOST', ''],
    ['PORT', '70000'],
];

const readSettingsWith = (variables) => readSettings({ ...ENVIRONMENT, ...variables });

for (const name of Object.keys(ENVIRONMENT)) {
    test(`a missing ${name} is named`, () => {
        assert.throws(() => readSettings(omit(ENVIRONMENT, name)), new RegExp(name));
    });
}

for (const [name, value] of INVALID_VALUES) {
    test(`${name}="${value}" is named as invalid`, () => {
        assert.throws(() => readSettingsWith({ [name]: value }), new RegExp(name));
    });
}

test('one error names every invalid setting', () => {
    assert.throws(() => readSettingsWith({ MQTT_URL: '', SECRET_KEY: '' }), /MQTT_URL.*SECRET_KEY/);
});

test('an error does not quote the value', () => {
    assert.throws(
        () => readSettingsWith({ SECRET_KEY: 'top-secret' }),
        (error) => !error.message.includes('top-secret'),
    );
});

test('the server listens on loopback by default', () => {
    const { host, port } = readSettingsWith({});

    assert.deepEqual([host, port], ['127.0.0.1', 3000]);
});

test('an http issuer is accepted on loopback', () => {
    const issuer = 'http://127.0.0.1:4000';

    assert.equal(readSettingsWith({ OIDC_ISSUER: issuer }).oidcIssuer, issuer);
});

test('the public URL loses a trailing slash', () => {
    const { publicUrl } = readSettingsWith({ PUBLIC_URL: 'https://example.com/palisade/' });

    assert.equal(publicUrl, 'https://example.com/palisade');
});

test('admin addresses are trimmed and lower-cased', () => {
    const { adminEmails } = readSettingsWith({
        ADMIN_EMAILS: ' Tom@Example.COM , owner@example.com,',
    });

    assert.deepEqual(adminEmails, ['tom@example.com', 'owner@example.com']);
});

test('camera networks can be IPv4 and IPv6', () => {
    const { rtspAllowedNetworks } = readSettingsWith({
        RTSP_ALLOWED_NETWORKS: '10.0.0.0/8, fd00::/8',
    });

    assert.deepEqual(rtspAllowedNetworks, ['10.0.0.0/8', 'fd00::/8']);
});
