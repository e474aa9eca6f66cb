import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function IosDateTimeSheet({
  mode,
  value,
  timeZone,
  maximumDate,
  language,
  labels,
  onConfirm,
  onDismiss,
}) {
  const { colors, dark: isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  // iOS takes the hour cycle from the locale, and `en` alone has a 12-hour clock.
  const locale = language === 'en' ? 'en-GB' : language;

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
        onAccessibilityEscape={() => onDismiss()}
      >
        <Pressable style={styles.fill} accessible={false} onPress={() => onDismiss()} />
        <View
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <Text variant="titleLarge" accessibilityRole="header">
            {labels.title}
          </Text>
          <NativeDateTimePicker
            style={styles.picker}
            // `locale` is reliable only in this display.
            display="spinner"
            mode={mode}
            value={selectedDate}
            maximumDate={maximumDate}
            timeZoneName={timeZone}
            locale={locale}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              mode="outlined"
              textColor={colors.onSurface}
              style={styles.button}
              contentStyle={styles.buttonContent}
              onPress={() => onDismiss()}
            >
              {labels.cancel}
            </Button>
            <Button
              mode="contained"
              style={styles.button}
              contentStyle={styles.buttonContent}
              onPress={() => onConfirm(selectedDate)}
            >
              {labels.confirm}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    paddingTop: 24,
    paddingHorizontal: 16,
  },
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginBottom: 16 },
  button: { flexGrow: 1 },
  buttonContent: { minHeight: 44 },
});
