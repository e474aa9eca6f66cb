import { formatDate } from '@amberlap/shared';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { useConfirmation } from '../ConfirmProvider.jsx';

/** Returns a function that resolves to whether `date` is not past, or the user confirmed it. */
export function usePastDateConfirmation() {
  const { t, language, today } = useFormatOptions();
  const confirmAction = useConfirmation();

  return async date =>
    date >= today ||
    confirmAction({
      title: t('eventEditor.pastTitle'),
      message: t('eventEditor.pastMessage', { date: formatDate(date, 'mediumYear', language) }),
      confirmLabel: t('eventEditor.submitAnyway'),
      variant: 'accent',
    });
}
