import { canContribute, isModerator } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { Notice } from '../../components/Notice.jsx';
import { StatusBadge } from '../../components/submissions/StatusBadge.jsx';
import { useReviewCount } from '../../hooks/useReviewCount.js';
import { listOpenApplications } from '../../rules/submissions.js';

export function ContributionSettings({ user, submissions = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = useReviewCount();

  const [application] = listOpenApplications(submissions);
  const applicationHint = t(
    canContribute(user) ? 'application.contributorHint' : 'application.riderHint',
  );

  if (user.isSuspended) return <Notice tone="error" text={t('error.suspended')} />;

  return (
    <Section title={t('settings.contribute')}>
      {canContribute(user) && (
        <InfoRow
          icon="pencil-outline"
          title={t('hub.title')}
          subtitle={t('hub.subtitle')}
          onPress={() => navigation.navigate('ContributorHub')}
        />
      )}
      {isModerator(user) ? (
        <InfoRow
          icon="clipboard-check-outline"
          title={t('review.queueTitle')}
          subtitle={t('review.queueSubtitle')}
          onPress={() => navigation.navigate('ReviewQueue')}
        >
          {reviewCount > 0 && <Badge label={t('review.waitingCount', { count: reviewCount })} />}
        </InfoRow>
      ) : (
        <InfoRow
          icon="account-plus-outline"
          title={t('application.title')}
          subtitle={application ? application.reviewNote : applicationHint}
          onPress={() => navigation.navigate('Application', { submissionId: application?.id })}
        >
          {application && <StatusBadge status={application.status} />}
        </InfoRow>
      )}
    </Section>
  );
}
