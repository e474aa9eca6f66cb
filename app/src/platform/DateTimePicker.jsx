import { Platform } from 'react-native';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog.js';
import { IosDateTimeSheet } from './IosDateTimeSheet.jsx';

export function DateTimePicker(props) {
  const Picker = Platform.OS === 'ios' ? IosDateTimeSheet : AndroidDateTimeDialog;
  return <Picker {...props} />;
}
