import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { assertMatchesContract, getSuccessStatus, matchOperation } from './apiContract';

/** Thrown by a handler to answer with an error. */
export class ApiRefusal {
    constructor(status, body) {
        this.status = status;
        this.body = body;
    }
}

/** Returns a handler that always answers with the error `body`. */
export function createRefusalHandler(status, body) {
    return () => {
        throw new ApiRefusal(status, body);
    };
}

/**
 * An HTTP server whose handlers are keyed by OpenAPI `operationId`. Responses, and the bodies of
 * accepted requests, are checked against the OpenAPI file.
 */
export async function startFakeApi(handlers) {
    const requests = [];
    const contractErrors = [];

    async function handleRequest(request) {
        const url = new URL(request.url, 'http://localhost');
        const { operation, params } = matchOperation(request.method, url.pathname);
        const { operationId } = operation;
        const bodyText = await text(request);
        const input = {
            operationId,
            params,
            query: Object.fromEntries(url.searchParams),
            body: bodyText ? JSON.parse(bodyText) : undefined,
            headers: request.headers,
        };
        requests.push(input);
        if (!handlers[operationId]) throw new Error(`The test has no handler for ${operationId}`);

        const status = getSuccessStatus(operation);
        const body = await handlers[operationId](input);
        assertMatchesContract(operation.requestBody, input.body, `The request of ${operationId}`);
        assertMatchesContract(operation.responses[status], body, `The response of ${operationId}`);
        return { status, body };
    }

    const httpServer = createServer(async (request, response) => {
        const { status = 500, body } = await handleRequest(request).catch((error) => {
            if (!(error instanceof ApiRefusal)) contractErrors.push(error.message);
            return error;
        });
        response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
        response.end(JSON.stringify(body));
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');

    return {
        httpServer,
        contractErrors,
        url: `http://127.0.0.1:${httpServer.address().port}`,
        /** Returns the received requests of one operation: `{ params, query, body, headers }`. */
        getRequests: (operationId) =>
            requests.filter((request) => request.operationId === operationId),
    };
}
