import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from './AppDialog.jsx';
import { PillButton } from './controls/PillButton.jsx';
import { RoundButton } from './controls/RoundButton.jsx';
import { InfoRow } from './InfoRow.jsx';
import { OverflowView } from './layout/OverflowView.jsx';

/** A button that lists `actions`, each `{ icon, title, color?, onPress }` or false, in a dialog. */
export function ActionMenu({ title, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const closeDialog = () => setIsOpen(false);

  function runAction({ onPress }) {
    closeDialog();
    onPress();
  }

  return (
    <>
      <RoundButton
        variant="plain"
        icon="dots-vertical"
        label={`${t('common.more')}: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={title}
          onDismiss={closeDialog}
          actions={<PillButton label={t('common.cancel')} onPress={closeDialog} />}
        >
          <OverflowView>
            {actions.filter(Boolean).map(action => (
              <InfoRow key={action.title} {...action} onPress={() => runAction(action)} />
            ))}
          </OverflowView>
        </AppDialog>
      )}
    </>
  );
}
