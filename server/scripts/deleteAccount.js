import { emailField } from '@amberlap/shared';
import { loadConfig } from '../src/config.js';
import { findUserIdByEmail } from '../src/repositories/users.js';
import { deleteAccount } from '../src/services/accounts.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool, [emailArgument]) => {
  const email = emailField.safeParse(emailArgument).data;
  if (!email) throw new Error('usage: npm run delete-account -- EMAIL');
  const id = await findUserIdByEmail(pool, email);
  if (!id) throw new Error(`no account has the email address ${email}`);

  await deleteAccount({ pool, config: loadConfig(process.env) }, { id, email });
  return `deleted the account of ${email}`;
});
