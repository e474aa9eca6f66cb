import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { useAttendControl } from '../../components/events/useAttendControl.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { selectAttendeeCount } from '../../data/slices/attendeeCounts.js';
import { useIsAttendable } from '../../hooks/eventHooks.js';

export function AttendanceBar({ event }) {
  const { t } = useTranslation();
  const isAttendable = useIsAttendable(event);
  const count = useSelector(state => selectAttendeeCount(state, event.id));
  const buttonProps = useAttendControl(event, isAttendable ? 'solid' : 'surface');

  return (
    <WrapRow>
      <View accessible style={styles.text}>
        <AppText variant="title">
          {t(isAttendable ? 'attendance.count' : 'event.riderCount', { count })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('attendance.privacy')}
        </AppText>
      </View>
      {buttonProps && <PillButton {...buttonProps} style={[styles.button, buttonProps.style]} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: 120 },
  button: { flexGrow: 1 },
});
