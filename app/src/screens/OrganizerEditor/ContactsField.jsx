import { CONTACT_ROLES, MAX_CONTACT_COUNT } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { ListField } from '../../components/forms/ListField.jsx';
import { TextBox } from '../../components/forms/TextBox.jsx';
import { listOptions } from '../../i18n/listOptions.js';
import { EMPTY_CONTACT } from './organizerFormValues.js';
import { RowCard } from './RowCard.jsx';

const TEXT_KEYS = ['name', 'phone', 'email'];

export function ContactsField() {
  const { t } = useTranslation();

  const renderRow = ({ value, error, rowName, removeButton, onChange }) => (
    <RowCard
      label={`${rowName}, ${t('field.kind')}`}
      placeholder={t('organizerEditor.chooseRole')}
      options={listOptions(CONTACT_ROLES, 'contactRole', t)}
      selection={value.role}
      errorCode={error?.role?.message}
      removeButton={removeButton}
      onChange={role => onChange({ ...value, role })}
    >
      {TEXT_KEYS.map(key => (
        <TextBox
          key={key}
          label={t(`contactField.${key}`)}
          aria-label={`${rowName}, ${t(`contactField.${key}`)}`}
          value={value[key]}
          errorCode={error?.[key]?.message}
          keyboard={key}
          autoComplete="off"
          onChangeText={text => onChange({ ...value, [key]: text })}
        />
      ))}
    </RowCard>
  );

  return (
    <ListField
      name="contacts"
      label={t('field.contacts')}
      hint={t('organizerEditor.contactsHint')}
      addLabel={t('organizerEditor.addContact')}
      maxCount={MAX_CONTACT_COUNT}
      emptyRow={EMPTY_CONTACT}
      getRowName={number => t('organizerEditor.contactNumber', { number })}
      renderRow={renderRow}
    />
  );
}
