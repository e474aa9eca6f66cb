import { BALTIC_COUNTRIES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { filtersChanged, selectFilters } from '../../data/slices/settings.js';
import { getCountryName } from '../../i18n/countries.js';
import { Chips } from '../controls/Chips.jsx';
import { ChipScroller } from '../controls/ChipScroller.jsx';
import { OTHER_COUNTRIES } from './filterEvents.js';
import { TypeChips } from './TypeChips.jsx';

/** The filters that Home and Calendar share. */
export function EventFilters() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);

  const countryOptions = [
    ...BALTIC_COUNTRIES.map(country => ({ value: country, label: getCountryName(country, t) })),
    { value: OTHER_COUNTRIES, label: t('filter.otherCountries') },
  ];

  return (
    <ChipScroller>
      <TypeChips
        selection={filters.types}
        onChange={types => dispatch(filtersChanged({ types }))}
      />
      <Chips
        options={countryOptions}
        selection={filters.countries}
        onChange={countries => dispatch(filtersChanged({ countries }))}
      />
    </ChipScroller>
  );
}
