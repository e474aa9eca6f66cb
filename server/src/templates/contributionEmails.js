import { formatDate, formatEmail, getLocalizedText } from '@amberlap/shared';
import { getTranslator } from './getTranslator.js';

/** Returns, in English, "Cancellation · Round 1 · 12 Jun 2027". */
function describeSubmission({ kind, subject, eventDate, payload }, language) {
  const t = getTranslator(language);
  const parts = [
    t(`submissionKind.${payload.isPostponed ? 'postponement' : kind}`),
    subject && getLocalizedText(subject, language),
    eventDate && formatDate(eventDate, 'shortYear', language),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** `submissions` are the newest of the `totalCount` that wait. */
export function renderReviewEmail(submissions, { isUrgent, totalCount }, language) {
  const t = getTranslator(language);
  const lines = submissions.map(submission => describeSubmission(submission, language));
  const unlistedCount = totalCount - lines.length;
  const paragraphs = [
    lines.join('\n'),
    unlistedCount > 0 && t('reviewEmail.unlisted', { count: unlistedCount }),
    t('reviewEmail.footer'),
  ];
  return {
    subject: t(isUrgent ? 'reviewEmail.urgentSubject' : 'reviewEmail.subject', {
      item: totalCount > 1 ? `${lines[0]} (+${totalCount - 1})` : lines[0],
    }),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export function renderDecisionEmail(submission, language) {
  const t = getTranslator(language);
  const { status, reviewNote: reason } = submission;
  const subject = t(`decisionEmail.${status}`, { item: describeSubmission(submission, language) });
  const paragraphs = [
    subject,
    reason && t('event.reason', { reason }),
    t(`decisionEmail.${status}Hint`),
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

export function renderMembershipEmail({ organizer, member }, language) {
  const t = getTranslator(language);
  const isMember = member.organizerIds.includes(organizer.id);
  const subject = t(isMember ? 'membershipEmail.joined' : 'membershipEmail.left', {
    email: formatEmail(member.email),
    organizer: organizer.name,
  });
  return { subject, text: `${subject}\n\n${t('membershipEmail.footer')}` };
}
