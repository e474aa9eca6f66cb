import { EVENT_TYPES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarMeter } from '../../components/BarMeter.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { SummaryCard, SummaryFigures } from '../../components/SummaryCard.jsx';
import { getCountryName } from '../../i18n/countries.js';

export function SeasonCounts({ statistics: { season, countsByType, countsByCountry } }) {
  const { t } = useTranslation();

  const eventCount = countsByType.race + countsByType.training;
  const buildBarProps = count => ({ valueText: String(count), fraction: count / eventCount });

  return (
    <View>
      <SummaryCard label={t('common.season', { season })}>
        <SummaryFigures
          figures={[
            { label: t('figure.events'), value: eventCount },
            { label: t('figure.countries'), value: countsByCountry.length },
          ]}
        />
      </SummaryCard>
      {eventCount > 0 && (
        <>
          <Section title={t('statistics.byType')}>
            {EVENT_TYPES.map(type => (
              <BarMeter
                key={type}
                label={t(`figure.${type}`)}
                color={type}
                {...buildBarProps(countsByType[type])}
              />
            ))}
          </Section>
          <Section title={t('statistics.byCountry')}>
            {countsByCountry.map(row => (
              <BarMeter
                key={row.country}
                label={getCountryName(row.country, t)}
                {...buildBarProps(row.eventCount)}
              />
            ))}
          </Section>
        </>
      )}
    </View>
  );
}
