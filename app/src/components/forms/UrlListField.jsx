import { MAX_LINK_COUNT } from '@amberlap/shared';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../controls/PillButton.jsx';
import { RoundButton } from '../controls/RoundButton.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { TextField } from './TextField.jsx';

/** Removes the rows of a UrlListField that were left blank, so that they cause no error. */
export function removeBlankUrls({ methods }, name) {
  const rows = methods.getValues(name);
  const filledRows = rows.filter(({ url }) => url.trim() !== '');
  if (filledRows.length < rows.length) methods.setValue(name, filledRows);
}

/** Edits a list of `{ url }`. */
export function UrlListField({ name, label, hint }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name });

  return (
    <FieldFrame label={label} hint={hint}>
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          name={`${name}.${index}.url`}
          keyboard="url"
          aria-label={t('form.linkNumber', { number: index + 1 })}
          action={
            <RoundButton
              icon="close"
              label={t('form.removeLink', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_LINK_COUNT && (
        <WrapRow>
          <PillButton icon="plus" label={t('form.addLink')} onPress={() => append({ url: '' })} />
        </WrapRow>
      )}
    </FieldFrame>
  );
}
