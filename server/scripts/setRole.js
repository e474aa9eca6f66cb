import { emailField, ROLES } from '@amberlap/shared';
import { setUserRole } from '../src/services/accounts.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool, [emailArgument, role]) => {
  const email = emailField.safeParse(emailArgument).data;
  if (!email || !ROLES.includes(role)) {
    throw new Error(`usage: npm run set-role -- EMAIL ${ROLES.join('|')}`);
  }
  await setUserRole({ pool }, email, role);
  return `${email} has the role ${role}`;
});
