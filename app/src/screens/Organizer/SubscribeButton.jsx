import { getFeedUrl, toWebcalUrl } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppDialog } from '../../components/AppDialog.jsx';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { OverflowView } from '../../components/layout/OverflowView.jsx';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { copyText, openLink, shareLines } from '../../services/links.js';

export function SubscribeButton({ organizerId }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl, links } = usePlatform();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const feedUrl = getFeedUrl(apiUrl, organizerId, i18n.language);

  const closeDialog = () => setIsDialogOpen(false);

  function subscribeToFeed() {
    if (links.supportsWebcal) dispatch(openLink(toWebcalUrl(feedUrl), feedUrl));
    else setIsDialogOpen(true);
  }

  function copyFeedUrl() {
    closeDialog();
    dispatch(copyText(feedUrl));
  }

  const dialogActions = (
    <>
      <PillButton label={t('common.share')} onPress={() => dispatch(shareLines([feedUrl]))} />
      <PillButton variant="accent" label={t('common.copy')} onPress={copyFeedUrl} />
    </>
  );

  return (
    <>
      <RoundButton
        icon="calendar-sync-outline"
        label={t('organizer.subscribe')}
        onPress={subscribeToFeed}
      />
      {isDialogOpen && (
        <AppDialog title={t('organizer.subscribe')} actions={dialogActions} onDismiss={closeDialog}>
          <OverflowView>
            <AppText>{t('organizer.subscribeHint')}</AppText>
            <AppText selectable variant="caption" color="textSecondary">
              {feedUrl}
            </AppText>
          </OverflowView>
        </AppDialog>
      )}
    </>
  );
}
