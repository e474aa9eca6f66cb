import { BALTIC_COUNTRIES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { selectTracks } from '../../data/slices/catalog.js';
import { useCatalogQuery } from '../../hooks/queryHooks.js';
import { getCountryName } from '../../i18n/countries.js';
import { formatTrackLength, joinDetails } from '../../i18n/formatters.js';
import { sortByName } from '../../rules/search.js';

const getCountryRank = country =>
  BALTIC_COUNTRIES.includes(country) ? BALTIC_COUNTRIES.indexOf(country) : BALTIC_COUNTRIES.length;

/** Returns `tracks` by country, the Baltic ones first, each group after a `{ id, heading }` item. */
function groupByCountry(tracks, t) {
  const countries = [...new Set(tracks.map(track => track.country))].sort(
    (a, b) => getCountryRank(a) - getCountryRank(b),
  );
  return countries.flatMap(country => [
    { id: country, heading: getCountryName(country, t) },
    ...tracks.filter(track => track.country === country),
  ]);
}

export function TracksScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const query = useCatalogQuery();
  const tracks = useSelector(selectTracks);

  function renderItem(item) {
    if (item.heading) return <Section title={item.heading} />;
    return (
      <InfoRow
        icon="go-kart-track"
        title={item.name}
        subtitle={joinDetails([item.town, formatTrackLength(item, i18n)])}
        onPress={() => navigation.navigate('Track', { trackId: item.id })}
      />
    );
  }

  return (
    <Screen title={t('figure.tracks')}>
      <ScreenList
        query={query}
        items={groupByCountry(sortByName(tracks, i18n.language), t)}
        renderItem={renderItem}
      />
    </Screen>
  );
}
