import crypto from 'node:crypto';

export const CODE_LENGTH = 8;

export function drawCode() {
    return String(crypto.randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** The hash is keyed, because an unkeyed hash of eight digits is reversed by enumeration. */
export function hashCode({ secretKey }, lock, code) {
    return crypto.createHmac('sha256', secretKey).update(`access-code:${lock.id}:${code}`).digest();
}
