import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import addKeywords from 'ajv-keywords';

/** Returns an Ajv instance that knows the keywords of `schemas.js`. */
export function createAjv(options) {
    const ajv = new Ajv({
        useDefaults: true,
        allowUnionTypes: true,
        verbose: true,
        keywords: ['x-message'],
        ...options,
    });
    addFormats(ajv);
    addKeywords(ajv, 'transform');
    return ajv;
}
