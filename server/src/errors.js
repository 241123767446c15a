/** A refusal whose `message` is shown to the user. `plugins/errors.js` maps it to an HTTP status. */
export class DomainError extends Error {
    constructor(errorCode, message, field) {
        super(message);
        this.errorCode = errorCode;
        this.field = field;
    }
}

export const createInvalidError = (message, field) => new DomainError('invalid', message, field);
export const createConflictError = (message, field) => new DomainError('conflict', message, field);
export const createNotFoundError = (message) => new DomainError('notFound', message);
export const createForbiddenError = (message) => new DomainError('forbidden', message);
export const createUnauthenticatedError = (message) => new DomainError('unauthenticated', message);
export const createUnavailableError = (message) => new DomainError('unavailable', message);
