// One client gets only a part of each allowance, so it cannot lock the address's owner out.
import { ApiError } from '../ApiError.js';
import { listRecentCodes, listRecentFailures } from '../repositories/signInCodes.js';

const CODE_LIMITS = { total: 15, perClient: 5, unit: 'codes per mailbox per hour' };
const FAILURE_LIMITS = { total: 30, perClient: 10, unit: 'wrong codes per email address per day' };

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns `email` without the "+tag" and the Gmail periods that lead to the same mailbox. */
export function getMailbox(email) {
  const [localPart, domain] = email.split('@');
  const [name] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** `uses` is sorted newest first, so the use at a limit's index is the next one that frees a slot. */
function assertWithinLimits(uses, { total, perClient, unit }) {
  const clientUses = uses.filter(use => use.isSameClient);
  const blockingUses = [uses[total - 1], clientUses[perClient - 1]].filter(Boolean);
  if (blockingUses.length === 0) return;

  throw new ApiError('RATE_LIMITED', `at most ${total} ${unit}, ${perClient} per IP address`, {
    retryAfterSeconds: Math.max(...blockingUses.map(use => use.remainingSeconds)),
  });
}

export const assertCodeAllowed = async (database, usage) =>
  assertWithinLimits(await listRecentCodes(database, usage), CODE_LIMITS);

export const assertAttemptAllowed = async (database, usage) =>
  assertWithinLimits(await listRecentFailures(database, usage), FAILURE_LIMITS);
