import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { ServerImage } from '../../components/ServerImage.jsx';
import { createStyleHook, radii, spacing } from '../../theme/index.js';

/** `images` are `{ caption, path }`, where `path` may be null. A tap opens one at full size. */
export function ReviewImages({ images }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {images.map(image => (
        <View key={image.caption} style={styles.column}>
          <AppText variant="label" color="textSecondary">
            {image.caption}
          </AppText>
          {image.path ? (
            <Touchable
              aria-label={`${t('media.openOriginal')}: ${image.caption}`}
              onPress={() =>
                navigation.navigate('ImageViewer', { images: [image], initialIndex: 0 })
              }
            >
              <ServerImage
                path={image.path}
                isUnpublished
                contentFit="contain"
                style={styles.frame}
              />
            </Touchable>
          ) : (
            <View style={[styles.frame, styles.emptyFrame]}>
              <AppText color="textSecondary">{t('review.emptyValue')}</AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
  frame: { aspectRatio: 1, borderRadius: radii.row, backgroundColor: colors.surface },
  emptyFrame: { alignItems: 'center', justifyContent: 'center' },
}));
