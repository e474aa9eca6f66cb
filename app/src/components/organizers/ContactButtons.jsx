import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { openLink } from '../../services/links.js';
import { sizes, spacing } from '../../theme/index.js';
import { RoundButton } from '../controls/RoundButton.jsx';
import { getContactIcon, getContactName, getCopyText } from './contactPresentation.js';

const BUTTON_GAP = spacing.xs;

/** One row of buttons, for as many of `contacts` as fit. */
export function ContactButtons({ contacts }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [rowWidth, setRowWidth] = useState(Infinity);

  const buttonCount = Math.floor((rowWidth + BUTTON_GAP) / (sizes.control + BUTTON_GAP));

  return (
    <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)} style={styles.row}>
      {contacts.slice(0, buttonCount).map(contact => (
        <RoundButton
          key={contact.kind + contact.url}
          role="link"
          variant="card"
          icon={getContactIcon(contact)}
          label={getContactName(contact, t)}
          onPress={() => dispatch(openLink(contact.url, getCopyText(contact)))}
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
