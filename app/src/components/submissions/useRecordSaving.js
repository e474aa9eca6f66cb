import { isModerator } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectConfirmedUser } from '../../data/slices/session.js';
import { changeCatalog, sendSubmission } from '../../services/contributions.js';
import { useRecordDeletion } from '../useRecordDeletion.js';
import { useTargetId } from './useTargetId.js';

/**
 * A moderator saves a track or championship directly, and a contributor proposes it. Returns
 * `createRequest(data)`, its `toastKey`, and the `submitLabel` and `secondaryAction` of the form.
 */
export function useRecordSaving(collection, { form, record, submission }) {
  const { t } = useTranslation();
  const canModerate = useSelector(state => isModerator(selectConfirmedUser(state)));
  const targetId = useTargetId(submission?.targetId);
  const deleteRecord = useRecordDeletion(collection);

  async function handleDelete() {
    if (await deleteRecord(record)) form.closeForm();
  }

  if (!canModerate) {
    return {
      createRequest: data =>
        sendSubmission({ url: `/${collection}/proposals`, data: { ...data, targetId } }),
      toastKey: 'submission.proposed',
      submitLabel: t('submission.submit'),
    };
  }
  return {
    createRequest: data => changeCatalog('saveRecord', { collection, recordId: record?.id, data }),
    toastKey: 'common.saved',
    submitLabel: t('common.save'),
    secondaryAction: record && {
      label: t('common.delete'),
      variant: 'danger',
      onPress: handleDelete,
    },
  };
}
