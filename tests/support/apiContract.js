import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));
const validators = new Map();

/** Returns the OpenAPI path and its parameters for a request, as in `/sites/{siteId}`. */
export function matchOperation(method, pathname) {
    for (const [path, operations] of Object.entries(openApi.paths)) {
        const match = pathname.match(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
        const operation = operations[method.toLowerCase()];
        if (match && operation) return { path, operation, params: { ...match.groups } };
    }
    throw new Error(`${method} ${pathname} is not in server/openapi.json`);
}

export function getSuccessStatus(operation) {
    return Number(Object.keys(operation.responses).find((status) => status.startsWith('2')));
}

/** @param definition An OpenAPI request body or response. */
export function assertMatchesContract(definition, value, description) {
    const schema = definition?.content?.['application/json'].schema;
    if (!schema) return;
    if (!validators.has(schema))
        validators.set(schema, ajv.compile({ ...schema, components: openApi.components }));
    const validate = validators.get(schema);
    if (!validate(value))
        throw new Error(
            `${description} breaks the API contract: ${JSON.stringify(validate.errors)}`,
        );
}
