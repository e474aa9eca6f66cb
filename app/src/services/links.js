import { getMailtoUrl } from '@amberlap/shared';
import { api } from '../data/api/api.js';
import { showToast } from '../data/slices/toast.js';

export const copyText =
  text =>
  async (dispatch, getState, { platform }) => {
    await platform.clipboard.copyText(text);
    dispatch(showToast('common.copied'));
  };

/** If no app handles `url`, says so and offers to copy `text`. */
export const openLink =
  (url, text = url) =>
  (dispatch, getState, { platform }) =>
    platform.links.openUrl(url).catch(() => {
      const action = { name: 'copy', argument: text };
      dispatch(showToast('error.openLink', { action }));
    });

export const shareLines =
  lines =>
  (dispatch, getState, { platform }) =>
    platform.share.shareText(lines.join('\n')).catch(() => dispatch(showToast('error.share')));

/** Opens an email to the support address. `lines` identify the reported content. */
export const reportContent =
  lines =>
  async (dispatch, getState, { i18n }) => {
    const { data: operator } = await dispatch(
      api.endpoints.getOperator.initiate(undefined, { subscribe: false }),
    );
    if (!operator) return dispatch(showToast('error.loadTitle'));

    const subject = encodeURIComponent(i18n.t('report.subject', { name: lines[0] }));
    const body = encodeURIComponent([...lines, '', i18n.t('report.prompt'), ''].join('\r\n'));
    const url = `${getMailtoUrl(operator.supportEmail)}?subject=${subject}&body=${body}`;
    return dispatch(openLink(url, operator.supportEmail));
  };
