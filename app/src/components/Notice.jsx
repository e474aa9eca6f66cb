import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { TONES } from './tones.js';

export function Notice({ tone = 'neutral', icon = 'information-outline', title, text }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="title" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText variant="caption" color={foreground}>
            {text}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.row },
  content: { flex: 1, justifyContent: 'center' },
});
