import { canContribute, isModerator } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { StatusBadge } from '../../components/submissions/StatusBadge.jsx';
import { findOpenApplication } from '../../components/submissions/submissionRules.js';

export function ContributionSettings({ user, submissions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const application = findOpenApplication(submissions);
  const applicationHint = t(
    canContribute(user) ? 'application.contributorHint' : 'application.riderHint',
  );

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
        />
      ) : (
        <InfoRow
          icon="account-plus-outline"
          title={t('application.title')}
          subtitle={application ? application.reviewNote : applicationHint}
          onPress={() => navigation.navigate('Application', { submission: application })}
        >
          {application && <StatusBadge status={application.status} />}
        </InfoRow>
      )}
    </Section>
  );
}
