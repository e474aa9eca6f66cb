import { queryRows } from '../database.js';

export const pingDatabase = database => queryRows(database, 'SELECT 1');
