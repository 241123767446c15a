import fastifyPlugin from 'fastify-plugin';
import { DatabaseUnavailableError } from '../database/errors.js';
import {
    createInvalidError,
    createNotFoundError,
    createUnavailableError,
    DomainError,
} from '../errors.js';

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
    if (error instanceof DatabaseUnavailableError) {
        return createUnavailableError('The server cannot reach its database. Try again shortly.');
    }
    if (error.validation) return convertValidationError(error);
    if (error.statusCode === 413) return new DomainError('tooLarge', 'The request is too large.');
    if (error.statusCode < 500) return createInvalidError('The request is not valid.');
    return new DomainError('internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error, request, reply) {
    const { errorCode, message, field } = convertToDomainError(error);
    const status = STATUS_BY_ERROR_CODE[errorCode];
    if (status >= 500) request.log.error({ err: error }, 'Request failed');
    return reply.code(status).send({ errorCode, message, field });
}

export default fastifyPlugin(async function registerErrorHandlers(app) {
    app.setErrorHandler(sendError);

    app.setNotFoundHandler(() => {
        throw createNotFoundError('There is nothing at this address.');
    });
});
