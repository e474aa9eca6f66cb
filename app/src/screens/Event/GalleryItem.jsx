import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ServerImage } from '../../components/ServerImage.jsx';
import { createStyleHook, radii, spacing } from '../../theme/index.js';
import { THUMBNAILS_PER_ROW } from './buildGalleryItems.js';
import { MediaLink } from './MediaLink.jsx';

/** Renders an item of buildGalleryItems. */
export function GalleryItem({
  item: { sectionKind, link, allUrls, images, allImages, firstIndex },
  eventId,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  if (sectionKind) return <Section title={t(`mediaSection.${sectionKind}`)} />;
  if (link) return <MediaLink media={link} allUrls={allUrls} eventId={eventId} />;

  return (
    <View style={styles.row}>
      {images.map(({ id, kind, thumbnailPath, caption }, index) => (
        <Touchable
          key={id}
          aria-label={caption ?? `${t(`mediaKind.${kind}`)} ${firstIndex + index + 1}`}
          onPress={() =>
            navigation.navigate('ImageViewer', {
              eventId,
              images: allImages,
              initialIndex: firstIndex + index,
            })
          }
          style={styles.cell}
        >
          <ServerImage path={thumbnailPath} style={styles.thumbnail} />
          {caption ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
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
