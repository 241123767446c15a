import pino from 'pino';

// Query strings can hold tokens, and errors of libraries can hold payloads and connection options.
const serializers = {
    req: (request) => ({ method: request.method, path: request.url.split('?')[0] }),
    err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack,
    }),
};

export function createLogger(options, destination) {
    return pino({ serializers, ...options }, destination);
}
