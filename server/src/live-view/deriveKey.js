import { hkdfSync } from 'node:crypto';

const KEY_BYTE_COUNT = 32;

/** Returns a key that is independent of those for every other `purpose`. */
export function deriveKey({ secretKey }, purpose) {
    return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_BYTE_COUNT));
}
