import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppDialog } from './AppDialog.jsx';
import { AppText } from './AppText.jsx';
import { PillButton } from './controls/PillButton.jsx';
import { OverflowView } from './layout/OverflowView.jsx';

const ConfirmContext = createContext(null);

/** Returns `confirmAction({ title, message, confirmLabel, variant? })`, which resolves to a boolean. */
export const useConfirmation = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && (
        <AppDialog
          title={request.title}
          onDismiss={() => closeDialog(false)}
          actions={
            <>
              <PillButton label={t('common.cancel')} onPress={() => closeDialog(false)} />
              <PillButton
                variant={request.variant ?? 'danger'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </>
          }
        >
          <OverflowView>
            <AppText color="textSecondary">{request.message}</AppText>
          </OverflowView>
        </AppDialog>
      )}
    </ConfirmContext>
  );
}
