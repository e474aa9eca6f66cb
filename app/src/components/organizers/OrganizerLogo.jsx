import { getInitials } from '@amberlap/shared';
import { View } from 'react-native';
import { createStyleHook, radii, sizes } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { ServerImage } from '../ServerImage.jsx';

/** The logo, or the initials. It is decorative, because the name is always beside it. */
export function OrganizerLogo({ organizer: { name, logoPath }, isUnpublished }) {
  const styles = useStyles();

  if (logoPath) {
    return (
      <ServerImage
        path={logoPath}
        isUnpublished={isUnpublished}
        style={[styles.frame, styles.image]}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.frame, styles.initials]}>
      <AppText variant="heading" color="onAccent" allowFontScaling={false} style={styles.letters}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { width: sizes.control, height: sizes.control, borderRadius: radii.row },
  image: { backgroundColor: colors.logoBackground },
  initials: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  letters: { fontSize: 18 },
}));
