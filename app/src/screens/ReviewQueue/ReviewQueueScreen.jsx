import { formatEmail } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { Notice } from '../../components/Notice.jsx';
import { SubmissionRow } from '../../components/submissions/SubmissionRow.jsx';
import { useScreenQuery } from '../../hooks/queryHooks.js';

const MANAGEMENT_ROWS = [
  { routeName: 'OrganizerEditor', icon: 'account-group-outline', titleKey: 'review.addOrganizer' },
  { routeName: 'TrackEditor', icon: 'go-kart-track', titleKey: 'review.addTrack' },
  { routeName: 'Championships', icon: 'trophy-outline', titleKey: 'field.championshipIds' },
  { routeName: 'Suspensions', icon: 'account-cancel-outline', titleKey: 'suspension.listTitle' },
];

export function ReviewQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useScreenQuery('getReviewPage');

  const { items = [], totalCount = 0 } = query.data ?? {};

  const renderItem = item => (
    <SubmissionRow
      submission={item}
      line={formatEmail(item.author.email)}
      badge={item.conflictingFields.length > 0 && { label: t('hub.conflict'), tone: 'error' }}
      onPress={() => navigation.navigate('Review', { submissionId: item.id })}
    />
  );

  const footer = (
    <Section title={t('review.manage')}>
      {MANAGEMENT_ROWS.map(({ routeName, icon, titleKey }) => (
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
    <Screen title={t('review.queueTitle')} query={query}>
      <ScreenList
        query={query}
        items={items}
        renderItem={renderItem}
        header={
          totalCount > items.length && (
            <Notice text={t('review.firstPage', { shownCount: items.length, totalCount })} />
          )
        }
        footer={footer}
        emptyState={
          <EmptyState icon="check-all" title={t('review.empty')} message={t('review.emptyHint')} />
        }
      />
    </Screen>
  );
}
