/** Returns the text that the user sees for `error`. Only errors with an `errorCode` have their own. */
export function getErrorMessage(error) {
    return error?.errorCode ? error.message : 'Something went wrong. Try again.';
}

export function createUserError(errorCode, message, field) {
    return Object.assign(new Error(message), { errorCode, field });
}
