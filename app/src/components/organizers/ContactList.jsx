import { getLocalizedText, listContacts } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { copyText, openLink } from '../../services/links.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { RoundButton } from '../controls/RoundButton.jsx';
import { InfoRow } from '../InfoRow.jsx';
import { EmptyState } from '../layout/EmptyState.jsx';
import { getContactIcon, getContactName, getCopyText } from './contactPresentation.js';

/** An organizer's description and every contact. */
export function ContactList({ organizer }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();

  const description = getLocalizedText(organizer.description, i18n.language);
  const contacts = listContacts(organizer);

  return (
    <View>
      {description ? (
        <AppText selectable style={styles.description}>
          {description}
        </AppText>
      ) : null}
      {contacts.map(contact => (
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
      ))}
      {contacts.length === 0 && (
        <EmptyState title={t('organizer.noContacts')} message={t('organizer.noContactsHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.sm },
  copyButton: { marginRight: -spacing.md },
});
