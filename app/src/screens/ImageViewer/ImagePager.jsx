import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { ServerImage } from '../../components/ServerImage.jsx';
import { createStyleHook } from '../../theme/index.js';

export function ImagePager({ images, initialIndex, onPageChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width, height }, setPageSize] = useState(useWindowDimensions());

  const renderPage = ({ item: { kind, path }, index }) => (
    <ServerImage
      path={path}
      contentFit="contain"
      label={`${t(`mediaKind.${kind}`)} ${index + 1}`}
      style={{ width, height }}
    />
  );

  return (
    <View onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)} style={styles.pager}>
      <FlatList
        // initialScrollIndex applies only at mount, so a new width remounts the list.
        key={width}
        horizontal
        pagingEnabled
        data={images}
        renderItem={renderPage}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          onPageChange(Math.round(nativeEvent.contentOffset.x / width))
        }
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({ pager: { flex: 1, backgroundColor: colors.card } }));
