import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { SummaryCard, SummaryFigures } from '../../components/SummaryCard.jsx';
import { formatTown, formatTrackLength } from '../../i18n/formatters.js';
import { openLink } from '../../services/links.js';

export function TrackCard({ track }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();

  return (
    <SummaryCard label={formatTown(track, i18n)}>
      <AppText variant="heading" color="onCard" role="heading">
        {track.name}
      </AppText>
      <WrapRow style={styles.row}>
        <SummaryFigures
          figures={[{ label: t('figure.length'), value: formatTrackLength(track, i18n) }]}
        />
        {track.website && (
          <RoundButton
            role="link"
            variant="card"
            icon="web"
            label={t('contact.website')}
            onPress={() => dispatch(openLink(track.website))}
          />
        )}
      </WrapRow>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
