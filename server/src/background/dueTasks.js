import { timeOutCommands } from '../commands/timeOutCommands.js';

/** Each task does the work that is due at `context.getNow()`, and reads its deadlines from the database. */
export const DUE_TASKS = [timeOutCommands];
