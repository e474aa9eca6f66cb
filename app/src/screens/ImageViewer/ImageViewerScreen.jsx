import { isModerator } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { RemoveMediaButton } from '../../components/events/RemoveMediaButton.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { useEventQuery } from '../../data/recordQueries.js';
import { selectUser } from '../../data/slices/session.js';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { openLink } from '../../services/links.js';
import { ImagePager } from './ImagePager.jsx';

export function ImageViewerScreen({ route, navigation }) {
  const { eventId, kind, initialIndex } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl } = usePlatform();
  const user = useSelector(selectUser);
  const { data: event } = useEventQuery(eventId);
  const [pageIndex, setPageIndex] = useState(initialIndex);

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
      <ImagePager images={images} initialIndex={initialIndex} onPageChange={setPageIndex} />
    </Screen>
  );
}
