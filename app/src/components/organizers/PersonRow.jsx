import { listDirectContacts } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../i18n/formatters.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { ContactButton } from './ContactButton.jsx';
import { getContactName } from './contactPresentation.js';

export function PersonRow({ person }) {
  const { t } = useTranslation();

  const title = joinDetails([t(`contactRole.${person.role}`), person.name]);
  const contacts = listDirectContacts(person);

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="title">{title}</AppText>
        {contacts.map(({ text }) => (
          <AppText key={text} selectable variant="caption" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
      {contacts.map(contact => (
        <ContactButton
          key={contact.kind}
          contact={contact}
          label={`${getContactName(contact, t)}: ${title}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
