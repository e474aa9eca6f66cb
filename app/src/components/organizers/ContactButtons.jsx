import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { openLink } from '../../services/links.js';
import { sizes, spacing } from '../../theme/index.js';
import { RoundButton } from '../controls/RoundButton.jsx';
import { getContactIcon, getContactName, getCopyText } from './contactPresentation.js';

const BUTTON_GAP = spacing.xs;
// The screen's padding and the summary card's, on both sides.
const HORIZONTAL_PADDING = 2 * (spacing.lg + spacing.xl);

/** One row of buttons, for as many of `contacts` as fit in a summary card. */
export function ContactButtons({ contacts }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();

  const buttonCount = Math.floor(
    (width - HORIZONTAL_PADDING + BUTTON_GAP) / (sizes.control + BUTTON_GAP),
  );

  return (
    <View style={styles.row}>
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: BUTTON_GAP } });
