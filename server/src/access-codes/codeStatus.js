export const CODE_STATUSES = ['upcoming', 'active', 'expired', 'revoked'];

/** `validFrom` is inclusive and `validTo` exclusive. */
export function getCodeStatus({ revoked, validFrom, validTo }, now) {
    if (revoked) return 'revoked';
    if (now < validFrom) return 'upcoming';
    return now < validTo ? 'active' : 'expired';
}
