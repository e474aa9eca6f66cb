import { emailField, ROLES } from '@amberlap/shared';
import { loadDatabaseUrl } from '../src/config.js';
import { createPool } from '../src/database.js';
import { createLogger } from '../src/logger.js';
import { migrateDatabase } from '../src/migrateDatabase.js';
import { setUserRole } from '../src/services/accounts.js';

async function runCommand([emailArgument, role]) {
  const email = emailField.safeParse(emailArgument).data;
  if (!email || !ROLES.includes(role)) {
    throw new Error(`usage: npm run set-role -- EMAIL ${ROLES.join('|')}`);
  }
  const logger = createLogger('warn');
  const pool = createPool(loadDatabaseUrl(process.env), logger);
  await migrateDatabase(pool, logger);
  await setUserRole({ pool }, email, role);
  await pool.end();
  console.log(`${email} has the role ${role}`);
}

runCommand(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
