import { isModerator } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { RemoveMediaButton } from '../../components/events/RemoveMediaButton.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ServerImage } from '../../components/ServerImage.jsx';
import { useEventQuery } from '../../data/recordQueries.js';
import { selectUser } from '../../data/slices/session.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { openLink } from '../../services/links.js';
import { createStyleHook } from '../../theme/index.js';

export function ImageViewerScreen({ route, navigation }) {
  const { eventId, kind, initialIndex } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const user = useSelector(selectUser);
  const { data: event } = useEventQuery(eventId);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);

  const images = (event?.media ?? []).filter(media => media.kind === kind && media.path);
  const image = images[pageIndex];

  const actions = image && (
    <>
      {isModerator(user) && (
        <RemoveMediaButton mediaId={image.id} onRemoved={() => navigation.goBack()} />
      )}
      <RoundButton
        role="link"
        icon="open-in-new"
        label={t('media.openOriginal')}
        onPress={() => dispatch(openLink(apiUrl + image.path))}
      />
    </>
  );

  return (
    <Screen title={image && `${pageIndex + 1} / ${images.length}`} actions={actions}>
      <FlatList
        horizontal
        pagingEnabled
        data={images}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item, index }) => (
          <ServerImage
            path={item.path}
            contentFit="contain"
            label={`${t(`mediaKind.${kind}`)} ${index + 1}`}
            style={{ width, height: pageHeight }}
          />
        )}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        showsHorizontalScrollIndicator={false}
        style={styles.pager}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({ pager: { backgroundColor: colors.card } }));
