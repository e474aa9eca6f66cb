import { championshipInputSchema, getYear, seasonField } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { acceptNumberText } from '../../components/forms/acceptNumberText.js';
import { FormScreen } from '../../components/forms/FormScreen.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useEditorForm } from '../../components/forms/useEditorForm.js';
import { Section } from '../../components/layout/Section.jsx';
import { eventsApi } from '../../data/api/eventsApi.js';
import { selectToday } from '../../data/slices/clock.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';
import { formatChampionship } from '../../i18n/formatters.js';

const formSchema = championshipInputSchema.extend({ season: acceptNumberText(seasonField) });

export function ChampionshipEditorScreen() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const form = useEditorForm({ name: '', season: String(getYear(today)) });
  const { data: championships = [] } = useCachedQuery(eventsApi.getChampionships);
  const [createChampionship] = eventsApi.createChampionship.useMutation();

  async function handleSubmit() {
    if (await form.submitValues(formSchema, createChampionship)) form.closeForm('common.saved');
  }

  return (
    <FormScreen
      form={form}
      title={t('review.addChampionship')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
    >
      <TextField name="name" label={t('field.name')} keyboard="name" />
      <TextField name="season" label={t('field.season')} keyboard="integer" />
      {championships.length > 0 && (
        <Section title={t('field.championships')}>
          <AppText color="textSecondary">
            {championships.map(formatChampionship).join('\n')}
          </AppText>
        </Section>
      )}
    </FormScreen>
  );
}
