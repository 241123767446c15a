import { createAjv } from './createAjv.js';

/** Fastify's validator factory. A body is never coerced: null would become false, 0 or ''. */
export function buildValidator() {
    const bodyAjv = createAjv();
    const urlAjv = createAjv({ coerceTypes: true });
    return ({ schema, httpPart }) => (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema);
}
