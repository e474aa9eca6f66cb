import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { selectChampionships } from '../../data/slices/catalog.js';
import { useCatalogQuery } from '../../hooks/queryHooks.js';
import { formatChampionship } from '../../i18n/formatters.js';
import { sortChampionships } from '../../rules/search.js';

export function ChampionshipsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const query = useCatalogQuery();
  const championships = useSelector(selectChampionships);

  const openEditor = championshipId =>
    navigation.navigate('ChampionshipEditor', { championshipId });

  const renderItem = championship => (
    <InfoRow
      icon="trophy-outline"
      title={formatChampionship(championship)}
      onPress={() => openEditor(championship.id)}
    />
  );

  return (
    <Screen
      title={t('field.championshipIds')}
      actions={
        <RoundButton
          variant="accent"
          icon="plus"
          label={t('review.addChampionship')}
          onPress={() => openEditor()}
        />
      }
    >
      <ScreenList
        query={query}
        items={sortChampionships(championships, i18n.language)}
        renderItem={renderItem}
        emptyState={<EmptyState icon="trophy-outline" title={t('championship.empty')} />}
      />
    </Screen>
  );
}
