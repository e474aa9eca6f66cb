import { useTranslation } from 'react-i18next';
import { changeCatalog } from '../services/contributions.js';
import { useConfirmedRequest } from './useConfirmedRequest.js';

/** Returns a function that asks, deletes a record of `collection`, and resolves to whether it did. */
export function useRecordDeletion(collection) {
  const { t } = useTranslation();
  const runRequest = useConfirmedRequest();

  return ({ id, name }) =>
    runRequest(changeCatalog('deleteRecord', { collection, recordId: id }), {
      title: name,
      message: t('media.removeMessage'),
      confirmLabel: t('common.delete'),
    });
}
