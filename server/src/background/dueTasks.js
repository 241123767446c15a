import { timeOutCommands } from '../commands/timeOutCommands.js';
import { runSchedules } from '../schedules/runSchedules.js';
import { superviseSites } from '../supervision/superviseSites.js';

/** Each task does the work that is due at `context.getNow()`, and reads its deadlines from the database. */
export const DUE_TASKS = [timeOutCommands, runSchedules, superviseSites];
