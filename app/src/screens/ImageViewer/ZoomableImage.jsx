import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { ServerImage } from '../../components/ServerImage.jsx';
import { createStyleHook } from '../../theme/index.js';

const MAX_ZOOM = 5;
// A double tap multiplies the zoom by one plus this step.
const ZOOM_STEP = 1.5;
const SWIPE_DISTANCE = 80;

/** `onSwipe` receives -1 or 1 for a swipe while the image is not zoomed. */
export function ZoomableImage({ path, label, isUnpublished, onSwipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const [wasZoomed, setWasZoomed] = useState(false);

  function handleGestureEnd(event, { dx }, { zoomLevel }) {
    if (!wasZoomed && zoomLevel === 1 && Math.abs(dx) > SWIPE_DISTANCE) onSwipe(dx < 0 ? 1 : -1);
  }

  if (hasFailed) {
    const retryAction = { label: t('common.retry'), onPress: () => setHasFailed(false) };
    return (
      <EmptyState
        icon="image-off-outline"
        title={t('media.imageFailed')}
        message={t('media.imageFailedHint')}
        action={retryAction}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <ReactNativeZoomableView
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={ZOOM_STEP}
        visualTouchFeedbackEnabled={false}
        onPanResponderGrant={(event, gesture, { zoomLevel }) => setWasZoomed(zoomLevel > 1)}
        onPanResponderEnd={handleGestureEnd}
      >
        <ServerImage
          path={path}
          isUnpublished={isUnpublished}
          contentFit="contain"
          label={label}
          onError={() => setHasFailed(true)}
          style={styles.image}
        />
      </ReactNativeZoomableView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { flex: 1, backgroundColor: colors.card },
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
}));
