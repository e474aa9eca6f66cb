import {
  BIKE_CLASSES,
  DEFAULT_CURRENCY,
  EVENT_TYPES,
  isScheduled,
  MAX_CHAMPIONSHIP_COUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_LINK_COUNT,
  MAX_NOTE_LENGTH,
  MAX_URL_LENGTH,
} from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DeadlineField } from '../../components/events/DeadlineField.jsx';
import { CheckboxField } from '../../components/forms/CheckboxField.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { ListField } from '../../components/forms/ListField.jsx';
import { LocalizedTextField } from '../../components/forms/LocalizedTextField.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { TextBox } from '../../components/forms/TextBox.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { selectChampionships, selectEvents, selectOrganizers } from '../../data/slices/catalog.js';
import { formatChampionship } from '../../i18n/formatters.js';
import { listNameOptions, listOptions } from '../../i18n/listOptions.js';
import { sortChampionships } from '../../rules/search.js';

const CURRENCIES = [DEFAULT_CURRENCY, 'PLN', 'SEK', 'CZK'];

const renderUrlRow = ({ value, error, rowName, removeButton, onChange }) => (
  <TextBox
    aria-label={rowName}
    value={value}
    errorCode={error?.message}
    maxLength={MAX_URL_LENGTH}
    keyboard="url"
    action={removeButton}
    onChangeText={onChange}
  />
);

export function TitleFields() {
  const { t } = useTranslation();

  return (
    <>
      <LocalizedTextField name="title" label={t('field.title')} hint={t('eventEditor.titleHint')} />
      <ChoiceField
        name="type"
        label={t('field.type')}
        options={listOptions(EVENT_TYPES, 'eventType', t)}
      />
    </>
  );
}

export function DetailFields() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const organizers = useSelector(selectOrganizers);
  const championships = useSelector(selectChampionships);
  const currency = useWatch({ name: 'priceCurrency' });

  const currencyOptions = [...new Set([...CURRENCIES, currency])].map(code => ({
    value: code,
    label: code,
  }));
  const championshipOptions = sortChampionships(championships, i18n.language).map(championship => ({
    value: championship.id,
    label: formatChampionship(championship),
  }));

  return (
    <>
      <SelectField
        name="organizerId"
        label={t('field.organizerId')}
        options={listNameOptions(organizers, i18n.language)}
      />
      <ChoiceField
        name="classes"
        label={t('field.classes')}
        options={listOptions(BIKE_CLASSES, 'bikeClass', t)}
      />
      <SelectField
        name="championshipIds"
        label={t('field.championshipIds')}
        options={championshipOptions}
        maxLength={MAX_CHAMPIONSHIP_COUNT}
        onPropose={() => navigation.navigate('ChampionshipEditor')}
      />
      <TextField
        name="priceAmount"
        label={t('field.priceAmount')}
        hint={t('eventEditor.priceHint')}
        keyboard="decimal"
      />
      <CheckboxField name="isMinimumPrice" label={t('eventEditor.minimumPrice')} />
      <ChoiceField
        name="priceCurrency"
        label={t('field.priceCurrency')}
        options={currencyOptions}
      />
      <ListField
        name="registrationUrls"
        label={t('field.registrationUrls')}
        addLabel={t('form.addLink')}
        maxCount={MAX_LINK_COUNT}
        emptyRow=""
        getRowName={number => t('form.linkNumber', { number })}
        renderRow={renderUrlRow}
      />
      <DeadlineField />
      <LocalizedTextField
        name="info"
        label={t('field.info')}
        hint={t('form.fallbackHint')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        isMultiline
      />
    </>
  );
}

/** The fields that only an edit of the published `event` has. */
export function ChangeFields({ event: { seriesId, start } }) {
  const { t } = useTranslation();
  const events = useSelector(selectEvents);

  const laterEvents = events.filter(
    event => seriesId && event.seriesId === seriesId && event.start > start && isScheduled(event),
  );

  return (
    <>
      <TextField
        name="changeNote"
        label={t('field.changeNote')}
        hint={t('eventEditor.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
      />
      {laterEvents.length > 0 && (
        <CheckboxField
          name="shouldApplyToSeries"
          label={t('series.applyToLater', { dateCount: laterEvents.length })}
          hint={t('series.applyHint')}
        />
      )}
    </>
  );
}
