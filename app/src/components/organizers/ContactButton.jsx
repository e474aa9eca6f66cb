import { useDispatch } from 'react-redux';
import { openLink } from '../../services/links.js';
import { RoundButton } from '../controls/RoundButton.jsx';
import { getContactIcon, getCopyText } from './contactPresentation.js';

export function ContactButton({ contact, ...buttonProps }) {
  const dispatch = useDispatch();

  return (
    <RoundButton
      role="link"
      icon={getContactIcon(contact)}
      onPress={() => dispatch(openLink(contact.url, getCopyText(contact)))}
      {...buttonProps}
    />
  );
}
