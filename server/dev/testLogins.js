import { startCase } from 'lodash-es';

/** Fictional accounts, by login key. */
export const TEST_LOGINS = {
    admin: { name: 'Priya Shah', email: 'priya@example.com', role: 'Admin of five sites' },
    newAdmin: { name: 'Alex Morgan', email: 'alex@example.com', role: 'Admin with no sites yet' },
    manager: { name: 'Marta Bell', email: 'marta@example.com', role: 'Manager of three sites' },
    keyholder: { name: 'Tom Okafor', email: 'tom@example.com', role: 'Keyholder at Yard A' },
};

export const ADMIN_EMAILS = [TEST_LOGINS.admin.email, TEST_LOGINS.newAdmin.email];

/** Returns the ID token claims of a test login, or of any other e-mail address. */
export function getClaims(loginKeyOrEmail) {
    const email = TEST_LOGINS[loginKeyOrEmail]?.email ?? loginKeyOrEmail.trim().toLowerCase();
    if (!email.includes('@')) {
        throw new Error(`"${loginKeyOrEmail}" is neither a login key nor an e-mail address`);
    }
    const testLogin = Object.values(TEST_LOGINS).find((login) => login.email === email);
    const name = testLogin?.name ?? startCase(email.split('@')[0]);
    return { sub: email, email, email_verified: true, name };
}
