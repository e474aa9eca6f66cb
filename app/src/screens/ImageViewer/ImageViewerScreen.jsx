import { isModerator } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { RemoveMediaButton } from '../../components/events/RemoveMediaButton.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { selectUser } from '../../data/slices/session.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { reportContent } from '../../services/links.js';
import { spacing } from '../../theme/index.js';
import { ZoomableImage } from './ZoomableImage.jsx';

/** Shows the param `images`, each `{ id, path, caption }`. Without `eventId` they are unpublished. */
export function ImageViewerScreen({ route, navigation }) {
  const { eventId, images, initialIndex } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const user = useSelector(selectUser);
  const [index, setIndex] = useState(initialIndex);

  const { id, path, caption } = images[index];
  const label = caption ?? `${t('field.image')} ${index + 1}`;

  const shiftIndex = offset => setIndex((index + offset + images.length) % images.length);

  const actions = eventId && (
    <>
      {isModerator(user) && (
        <RemoveMediaButton eventId={eventId} mediaId={id} onRemoved={() => navigation.goBack()} />
      )}
      <RoundButton
        icon="flag-outline"
        label={t('report.action')}
        onPress={() => dispatch(reportContent([label, apiUrl + path]))}
      />
    </>
  );
  const footer = (images.length > 1 || caption) && (
    <View style={styles.footer}>
      {images.length > 1 && (
        <RoundButton
          icon="chevron-left"
          label={t('media.previous')}
          onPress={() => shiftIndex(-1)}
        />
      )}
      <AppText variant="caption" style={styles.caption}>
        {caption}
      </AppText>
      {images.length > 1 && (
        <RoundButton icon="chevron-right" label={t('media.next')} onPress={() => shiftIndex(1)} />
      )}
    </View>
  );

  return (
    <Screen title={`${index + 1} / ${images.length}`} actions={actions} footer={footer}>
      <ZoomableImage
        key={path}
        path={path}
        label={label}
        isUnpublished={!eventId}
        onSwipe={shiftIndex}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, textAlign: 'center' },
});
