import envSchema from 'env-schema';
import ipaddr from 'ipaddr.js';
import { createAjv } from './createAjv.js';
import { createObjectSchema } from './schemas.js';

const HTTPS_OR_LOOPBACK_PATTERN =
    '^(https://|http://(localhost|127\\.0\\.0\\.1|\\[::1\\])(:\\d+)?(/|$))';
const EMAIL_PATTERN = /^[^\s@;<>]+@[^\s@;<>]+$/;

const FORMATS = {
    'comma-separated-emails': (text) => splitList(text).every((item) => EMAIL_PATTERN.test(item)),
    'comma-separated-cidrs': (text) => splitList(text).every((item) => ipaddr.isValidCIDR(item)),
};

const textSchema = { type: 'string', minLength: 1 };
const networksSchema = { type: 'string', format: 'comma-separated-cidrs' };

const settingsSchema = createObjectSchema(
    {
        DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
        MQTT_URL: { type: 'string', format: 'uri', pattern: '^mqtts?://' },
        OIDC_ISSUER: { type: 'string', format: 'uri', pattern: HTTPS_OR_LOOPBACK_PATTERN },
        OIDC_CLIENT_ID: textSchema,
        SMTP_URL: { type: 'string', format: 'uri', pattern: '^smtps?://' },
        MAIL_FROM: { type: 'string', pattern: '@' },
        PUBLIC_URL: { type: 'string', format: 'uri', pattern: '^https?://' },
        ADMIN_EMAILS: { type: 'string', format: 'comma-separated-emails', pattern: '@' },
        SECRET_KEY: { type: 'string', pattern: '^[0-9a-fA-F]{64}$' },
    },
    {
        OIDC_CLIENT_SECRET: { type: 'string' },
        RTSP_ALLOWED_NETWORKS: { ...networksSchema, default: '' },
        TRUSTED_PROXIES: { ...networksSchema, default: '127.0.0.0/8,::1/128' },
        HOST: { ...textSchema, default: '127.0.0.1' },
        PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
    },
);

function splitList(text) {
    return text
        .split(',')
        .map((item) => item.trim().toLowerCase())
        .filter(Boolean);
}

/** Throws an error that names each missing or invalid variable of `environment`. */
export function readSettings(environment) {
    const values = envSchema({
        schema: settingsSchema,
        data: environment,
        env: false,
        ajv: createAjv({
            allErrors: true,
            coerceTypes: true,
            removeAdditional: true,
            formats: FORMATS,
        }),
    });
    return {
        databaseUrl: values.DATABASE_URL,
        mqttUrl: values.MQTT_URL,
        oidcIssuer: values.OIDC_ISSUER,
        oidcClientId: values.OIDC_CLIENT_ID,
        oidcClientSecret: values.OIDC_CLIENT_SECRET,
        smtpUrl: values.SMTP_URL,
        mailFrom: values.MAIL_FROM,
        publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
        adminEmails: splitList(values.ADMIN_EMAILS),
        secretKey: Buffer.from(values.SECRET_KEY, 'hex'),
        rtspAllowedNetworks: splitList(values.RTSP_ALLOWED_NETWORKS),
        trustedProxies: splitList(values.TRUSTED_PROXIES),
        host: values.HOST,
        port: values.PORT,
    };
}
