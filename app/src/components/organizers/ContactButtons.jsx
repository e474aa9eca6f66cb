import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { ContactButton } from './ContactButton.jsx';
import { getContactName } from './contactPresentation.js';

const BUTTON_GAP = spacing.xs;

/** One row of buttons, for as many of `contacts` as fit. */
export function ContactButtons({ contacts }) {
  const { t } = useTranslation();
  const [rowWidth, setRowWidth] = useState(Infinity);

  const buttonCount = Math.floor((rowWidth + BUTTON_GAP) / (sizes.control + BUTTON_GAP));

  return (
    <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)} style={styles.row}>
      {contacts.slice(0, buttonCount).map(contact => (
        <ContactButton
          key={contact.kind + contact.url}
          contact={contact}
          variant="card"
          label={getContactName(contact, t)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Until the row is measured, the buttons that do not fit wrap out of view.
  row: {
    height: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: BUTTON_GAP,
    overflow: 'hidden',
  },
});
