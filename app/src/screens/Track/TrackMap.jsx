import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InfoRow } from '../../components/InfoRow.jsx';
import { isOnMap } from '../../rules/mapCoverage.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { radii, useColors } from '../../theme/index.js';
import mapColors from '../../assets/map/colors.json';

const COORDINATE_DIGITS = 5;

function MapView({ track: { name, lat, lng } }) {
  const { t } = useTranslation();
  const { WebView } = usePlatform();
  const { accent: markerColor } = useColors();
  const [html, setHtml] = useState(null);

  useEffect(() => {
    // The module holds 3 MB of tiles, so it is evaluated only when a map is first shown.
    import('./buildMapHtml.js').then(({ buildMapHtml }) =>
      setHtml(buildMapHtml({ lat, lng, markerColor })),
    );
  }, [lat, lng, markerColor]);

  return (
    <View style={styles.frame}>
      {html && (
        <WebView html={html} accessibilityLabel={t('track.map', { name })} style={styles.page} />
      )}
    </View>
  );
}

export function TrackMap({ track }) {
  const { t } = useTranslation();

  // A track that was migrated from storage version 1 may have no coordinates yet.
  if (track.lat === undefined) return null;
  if (isOnMap(track)) return <MapView track={track} />;

  const coordinates = [track.lat, track.lng].map(degrees => degrees.toFixed(COORDINATE_DIGITS));
  return (
    <InfoRow
      icon="crosshairs-gps"
      title={coordinates.join(', ')}
      subtitle={t('track.coordinates')}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: mapColors.sea,
  },
  page: { flex: 1 },
});
