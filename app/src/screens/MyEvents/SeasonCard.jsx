import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SummaryCard, SummaryFigures } from '../../components/SummaryCard.jsx';
import { spacing } from '../../theme/index.js';

export function SeasonCard({ season, eventCount, dayCount, trackCount }) {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <SummaryCard label={t('myEvents.season', { season })}>
        <SummaryFigures
          figures={[
            { label: t('figure.events'), value: eventCount },
            { label: t('figure.days'), value: dayCount },
            { label: t('figure.tracks'), value: trackCount },
          ]}
        />
      </SummaryCard>
    </View>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.xs } });
