import { MAX_LINK_COUNT, MAX_URL_LENGTH, SOCIAL_NETWORKS } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { ListField } from '../../components/forms/ListField.jsx';
import { TextBox } from '../../components/forms/TextBox.jsx';
import { ANY_NETWORK, EMPTY_SOCIAL } from './organizerFormValues.js';
import { RowCard } from './RowCard.jsx';

export function SocialsField() {
  const { t } = useTranslation();

  const networkOptions = [
    { value: ANY_NETWORK, label: t('organizerEditor.anyNetwork') },
    ...Object.entries(SOCIAL_NETWORKS).map(([value, { name }]) => ({ value, label: name })),
  ];

  const renderRow = ({ value, error, rowName, removeButton, onChange }) => (
    <RowCard
      label={`${rowName}, ${t('organizerEditor.network')}`}
      options={networkOptions}
      selection={value.kind}
      removeButton={removeButton}
      onChange={kind => onChange({ ...value, kind })}
    >
      <TextBox
        aria-label={rowName}
        placeholder={t(value.kind === ANY_NETWORK ? 'field.url' : 'organizerEditor.linkOrHandle')}
        value={value.url}
        errorCode={error?.url?.message}
        maxLength={MAX_URL_LENGTH}
        keyboard="url"
        onChangeText={url => onChange({ ...value, url })}
      />
    </RowCard>
  );

  return (
    <ListField
      name="socials"
      label={t('field.socials')}
      hint={t('organizerEditor.socialsHint')}
      addLabel={t('form.addLink')}
      maxCount={MAX_LINK_COUNT}
      emptyRow={EMPTY_SOCIAL}
      getRowName={number => t('form.linkNumber', { number })}
      renderRow={renderRow}
    />
  );
}
