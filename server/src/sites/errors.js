import { createNotFoundError } from '../errors.js';

export function createSiteNotFoundError() {
    return createNotFoundError('This site does not exist, or you no longer have access to it.');
}
