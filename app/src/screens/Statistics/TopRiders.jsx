import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section.jsx';
import { LeaderboardRow } from '../../components/LeaderboardRow.jsx';

export function TopRiders({ riders }) {
  const { t } = useTranslation();

  // Riders with the same count share a rank.
  const getRank = ({ personalBestCount }) =>
    riders.findIndex(rider => rider.personalBestCount === personalBestCount) + 1;

  return (
    <Section title={t('statistics.topRiders')}>
      {riders.map(rider => (
        <LeaderboardRow
          key={rider.userId}
          rank={getRank(rider)}
          rider={rider}
          value={t('statistics.trackCount', { count: rider.personalBestCount })}
        />
      ))}
    </Section>
  );
}
