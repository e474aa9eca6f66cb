import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ServerImage } from '../../components/ServerImage.jsx';
import { radii, spacing } from '../../theme/dimensions.js';
import { createStyleHook } from '../../theme/index.js';
import { THUMBNAILS_PER_ROW } from './buildGalleryItems.js';
import { MediaLink } from './MediaLink.jsx';

/** Renders an item of buildGalleryItems. */
export function GalleryItem({ item: { sectionKind, link, images, firstIndex }, eventId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  if (sectionKind) return <Section title={t(`mediaSection.${sectionKind}`)} />;
  if (link) return <MediaLink media={link} />;

  return (
    <View style={styles.row}>
      {images.map(({ id, kind, thumbnailPath }, index) => (
        <Touchable
          key={id}
          aria-label={`${t(`mediaKind.${kind}`)} ${firstIndex + index + 1}`}
          onPress={() =>
            navigation.navigate('ImageViewer', { eventId, kind, initialIndex: firstIndex + index })
          }
          style={styles.cell}
        >
          <ServerImage path={thumbnailPath} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { width: `${100 / THUMBNAILS_PER_ROW}%`, padding: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radii.row, backgroundColor: colors.surface },
}));
