import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deriveKey } from './deriveKey.js';

const ALGORITHM = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: 16 };
const IV_BYTE_COUNT = 12;

const getKey = (settings) => deriveKey(settings, 'camera-credentials');

/** The result decrypts only for `siteId`. */
export function encryptCredentials(settings, siteId, { username, password }) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, getKey(settings), iv, CIPHER_OPTIONS);
    cipher.setAAD(Buffer.from(siteId));
    const plaintext = JSON.stringify({ username, password });
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64')).join('.');
}

/** Throws if `encryptedText` was made with another `SECRET_KEY` or `siteId`. */
export function decryptCredentials(settings, siteId, encryptedText) {
    const [iv, ciphertext, tag] = encryptedText
        .split('.')
        .map((part) => Buffer.from(part, 'base64'));
    const decipher = createDecipheriv(ALGORITHM, getKey(settings), iv, CIPHER_OPTIONS);
    decipher.setAAD(Buffer.from(siteId)).setAuthTag(tag);
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}

/** Returns the `username:password` part of a URL. */
export function formatUserInfo({ username, password }) {
    const encode = (text) => encodeURIComponent(text).replaceAll("'", '%27');
    return `${encode(username)}:${encode(password)}`;
}
