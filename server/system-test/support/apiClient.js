/** Returns an HTTP client of `instance` whose methods resolve to `{ status, body }`. */
export function createApiClient(instance, { token, headers } = {}) {
    const createMethod = (method) => async (path, payload) => {
        const response = await fetch(instance.url + path, {
            method,
            headers: {
                'content-type': 'application/json',
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers,
            },
            body: typeof payload === 'string' ? payload : JSON.stringify(payload),
        });
        const text = await response.text();
        return { status: response.status, body: text ? JSON.parse(text) : undefined };
    };
    return { get: createMethod('GET'), post: createMethod('POST') };
}

export const readHealth = (instance) => createApiClient(instance).get('/health');
