import { BALTIC_COUNTRIES, BIKE_CLASSES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectFollowedIds } from '../../data/slices/session.js';
import { filtersChanged, filtersCleared, selectFilters } from '../../data/slices/settings.js';
import { getCountryName } from '../../i18n/countries.js';
import { joinDetails } from '../../i18n/formatters.js';
import { listOptions } from '../../i18n/listOptions.js';
import { hasFilters, OTHER_COUNTRIES } from '../../rules/filterEvents.js';
import { sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Chip } from '../controls/Chip.jsx';
import { Chips } from '../controls/Chips.jsx';
import { ChipScroller } from '../controls/ChipScroller.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { TypeChips } from './TypeChips.jsx';

const formatCountryGroup = (value, t) =>
  value === OTHER_COUNTRIES ? t('filter.otherCountries') : getCountryName(value, t);

/** Names the active filters, because their chips may be scrolled out of view. */
function FilterSummary({ filters: { types, countries, classes, organizerIds } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const names = [
    ...types.map(type => t(`filter.${type}`)),
    ...countries.map(country => formatCountryGroup(country, t)),
    ...classes.map(bikeClass => t(`bikeClass.${bikeClass}`)),
    organizerIds && t('follow.following'),
  ];

  return (
    <View style={styles.summary}>
      <AppText variant="caption" color="textSecondary" style={styles.names}>
        {joinDetails(names)}
      </AppText>
      <Touchable onPress={() => dispatch(filtersCleared())} style={styles.clearButton}>
        <AppText variant="control">{t('home.clearFilters')}</AppText>
      </Touchable>
    </View>
  );
}

/** The filters that Home and Calendar share. `children` are chips that precede them. */
export function EventFilters({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const hasFollows = useSelector(state => selectFollowedIds(state)?.length > 0);

  const isFollowing = filters.organizerIds !== undefined;
  const countryOptions = [...BALTIC_COUNTRIES, OTHER_COUNTRIES].map(value => ({
    value,
    label: value === OTHER_COUNTRIES ? t('filter.other') : value,
    'aria-label': formatCountryGroup(value, t),
  }));

  const changeFilters = changes => dispatch(filtersChanged(changes));

  return (
    <View>
      <ChipScroller>
        {children}
        <TypeChips selection={filters.types} onChange={types => changeFilters({ types })} />
        {(hasFollows || isFollowing) && (
          <Chip
            role="checkbox"
            label={t('follow.following')}
            isSelected={isFollowing}
            onPress={() => changeFilters({ isFollowing: !isFollowing })}
          />
        )}
        <Chips
          options={countryOptions}
          selection={filters.countries}
          onChange={countries => changeFilters({ countries })}
        />
        <Chips
          options={listOptions(BIKE_CLASSES, 'bikeClass', t)}
          selection={filters.classes}
          onChange={classes => changeFilters({ classes })}
        />
      </ChipScroller>
      {hasFilters(filters) && <FilterSummary filters={filters} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.md,
  },
  names: { flex: 1 },
  clearButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
