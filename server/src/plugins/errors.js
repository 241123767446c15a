import fastifyPlugin from 'fastify-plugin';
import { createInvalidError, createNotFoundError, DomainError } from '../errors.js';

const STATUS_BY_ERROR_CODE = {
    invalid: 400,
    unauthenticated: 401,
    forbidden: 403,
    notFound: 404,
    conflict: 409,
    tooLarge: 413,
    rateLimited: 429,
    internal: 500,
    unavailable: 503,
};

function convertValidationError(error) {
    const [{ instancePath, params, parentSchema }] = error.validation;
    const field = instancePath.split('/')[1] ?? params.missingProperty ?? params.additionalProperty;
    const fieldSchema = parentSchema.properties?.[params.missingProperty] ?? parentSchema;
    const defaultMessage = field ? `Check the value of "${field}".` : 'The request is not valid.';
    return createInvalidError(fieldSchema['x-message'] ?? defaultMessage, field);
}

function convertToDomainError(error) {
    if (error instanceof DomainError) return error;
    if (error.validation) return convertValidationError(error);
    if (error.statusCode === 413) return new DomainError('tooLarge', 'The request is too large.');
    if (error.statusCode < 500) return createInvalidError('The request is not valid.');
    return new DomainError('internal', 'Something went wrong on the server. Try again.');
}

export default fastifyPlugin(async function registerErrorHandlers(app) {
    // An empty JSON body is an error only on a route whose schema needs a body.
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, undefined) : parseJson(request, body, done),
    );

    app.setErrorHandler((error, request, reply) => {
        const { errorCode, message, field } = convertToDomainError(error);
        if (errorCode === 'internal') request.log.error({ err: error }, 'Request failed');
        return reply.code(STATUS_BY_ERROR_CODE[errorCode]).send({ errorCode, message, field });
    });

    app.setNotFoundHandler(() => {
        throw createNotFoundError('There is nothing at this address.');
    });
});
