import { getLocalizedText, listDirectContacts, listOnlineContacts } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { copyText, openLink } from '../../services/links.js';
import { spacing } from '../../theme/index.js';
import { RoundButton } from '../controls/RoundButton.jsx';
import { InfoRow } from '../InfoRow.jsx';
import { EmptyState } from '../layout/EmptyState.jsx';
import { Section } from '../layout/Section.jsx';
import { LinkedText } from '../LinkedText.jsx';
import { getContactIcon, getContactName, getCopyText } from './contactPresentation.js';
import { PersonRow } from './PersonRow.jsx';

function ContactRows({ contacts }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return contacts.map(contact => (
    <InfoRow
      key={contact.kind + contact.url}
      role="link"
      icon={getContactIcon(contact)}
      title={contact.text}
      subtitle={getContactName(contact, t)}
      onPress={() => dispatch(openLink(contact.url, getCopyText(contact)))}
      action={
        <RoundButton
          variant="plain"
          icon="content-copy"
          label={t('organizer.copyLabel', { name: getContactName(contact, t) })}
          onPress={() => dispatch(copyText(getCopyText(contact)))}
          style={styles.copyButton}
        />
      }
    />
  ));
}

/** An organizer's description and every contact. */
export function ContactList({ organizer }) {
  const { t, i18n } = useTranslation();

  const description = getLocalizedText(organizer.description, i18n.language);
  const directContacts = listDirectContacts(organizer);
  const onlineContacts = listOnlineContacts(organizer);
  const people = organizer.contacts;

  return (
    <View>
      {description ? <LinkedText text={description} style={styles.description} /> : null}
      <ContactRows contacts={directContacts} />
      {people.length > 0 && (
        <Section title={t('field.contacts')}>
          {people.map((person, index) => (
            <PersonRow key={index} person={person} />
          ))}
        </Section>
      )}
      {onlineContacts.length > 0 && (
        <Section title={t('organizer.online')}>
          <ContactRows contacts={onlineContacts} />
        </Section>
      )}
      {directContacts.length + people.length + onlineContacts.length === 0 && (
        <EmptyState title={t('organizer.noContacts')} message={t('organizer.noContactsHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.sm },
  copyButton: { marginRight: -spacing.md },
});
