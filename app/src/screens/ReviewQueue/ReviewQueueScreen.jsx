import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { SubmissionRow } from '../../components/submissions/SubmissionRow.jsx';
import { submissionsApi } from '../../data/api/submissionsApi.js';
import { useOwnQuery } from '../../data/useCachedQuery.js';

const ADD_ACTIONS = [
  { routeName: 'OrganizerEditor', icon: 'account-group-outline', titleKey: 'review.addOrganizer' },
  { routeName: 'TrackEditor', icon: 'go-kart-track', titleKey: 'review.addTrack' },
  { routeName: 'ChampionshipEditor', icon: 'trophy-outline', titleKey: 'review.addChampionship' },
];

export function ReviewQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOwnQuery(submissionsApi.getReviewItems);

  const renderItem = item => (
    <SubmissionRow
      submission={item}
      color={item.kind === 'cancellation' ? 'error' : 'text'}
      onPress={() => navigation.navigate('Review', { item })}
    >
      <AppText variant="caption" color="textSecondary">
        {item.author.email}
      </AppText>
    </SubmissionRow>
  );

  const footer = (
    <Section title={t('review.manage')}>
      {ADD_ACTIONS.map(({ routeName, icon, titleKey }) => (
        <InfoRow
          key={routeName}
          icon={icon}
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Section>
  );

  return (
    <Screen title={t('review.queueTitle')}>
      <ScreenList
        query={query}
        items={query.data}
        renderItem={renderItem}
        footer={footer}
        emptyState={
          <EmptyState icon="check-all" title={t('review.empty')} message={t('review.emptyHint')} />
        }
      />
    </Screen>
  );
}
