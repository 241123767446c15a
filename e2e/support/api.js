import { expect } from '@playwright/test';

/** Returns functions that call the server's API as `loginKey`. */
export async function createApiClient(stack, loginKey) {
    const { token } = await stack.signIn(loginKey);

    async function sendRequest(method, path, body) {
        const response = await fetch(stack.apiUrl + path, {
            method,
            headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
        });
        expect(response.ok, `${method} ${path} answered ${response.status}`).toBe(true);
        return response.json();
    }

    /** Returns the path of the item called `itemName` in the list at `listPath`. */
    async function findPath(listPath, itemName) {
        const { items } = await sendRequest('GET', listPath);
        return `${listPath}/${items.find(({ name }) => name === itemName).id}`;
    }

    return {
        sendRequest,
        findPath,
        createSite: (name) => sendRequest('POST', '/sites', { name, timeZone: 'Europe/London' }),
    };
}
