import { RoundButton } from '../controls/RoundButton.jsx';
import { useAttendControl } from './useAttendControl.js';

export function AttendButton({ event, variant = 'background' }) {
  const buttonProps = useAttendControl(event, variant);
  return buttonProps && <RoundButton {...buttonProps} />;
}
