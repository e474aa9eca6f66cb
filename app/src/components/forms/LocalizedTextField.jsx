import { DEFAULT_LANGUAGE, LANGUAGES } from '@amberlap/shared';
import { useState } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.js';
import { Chips } from '../controls/Chips.jsx';
import { Icon } from '../Icon.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { TextBox } from './TextBox.jsx';
import { useField } from './useField.js';

/** Returns the form value for a text that may lack translations. */
export const toLocalizedValues = (texts = {}) =>
  Object.fromEntries(LANGUAGES.map(language => [language, texts[language] ?? '']));

/** One input with a chip per language. A check marks the languages that have text. */
export function LocalizedTextField({ name, label, isMultiline, ...frameProps }) {
  const { value: texts, setValue, error } = useField(name);
  const [selectedLanguage, setSelectedLanguage] = useState(DEFAULT_LANGUAGE);

  // An error must be visible, so its language stays selected until it is corrected.
  const invalidLanguage = LANGUAGES.find(language => error?.[language]);
  if (invalidLanguage && invalidLanguage !== selectedLanguage) setSelectedLanguage(invalidLanguage);

  const options = LANGUAGES.map(language => ({
    value: language,
    label: language.toUpperCase(),
    'aria-label': `${label}: ${LANGUAGE_NAMES[language]}`,
    leading: texts[language] !== '' && (
      <Icon name="check" size={14} color={language === selectedLanguage ? 'background' : 'text'} />
    ),
  }));

  return (
    <FieldFrame
      name={name}
      label={label}
      errorCode={error?.[selectedLanguage]?.message}
      {...frameProps}
    >
      <WrapRow>
        <Chips options={options} selection={selectedLanguage} onChange={setSelectedLanguage} />
      </WrapRow>
      <TextBox
        key={selectedLanguage}
        value={texts[selectedLanguage]}
        error={Boolean(invalidLanguage)}
        onChangeText={text => setValue({ ...texts, [selectedLanguage]: text })}
        aria-label={`${label} (${LANGUAGE_NAMES[selectedLanguage]})`}
        isMultiline={isMultiline}
      />
    </FieldFrame>
  );
}
