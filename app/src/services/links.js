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
      const action = { labelKey: 'common.copy', thunk: copyText(text) };
      dispatch(showToast('error.openLink', { action }));
    });

export const shareLines =
  lines =>
  (dispatch, getState, { platform }) =>
    platform.share.shareText(lines.join('\n')).catch(() => dispatch(showToast('error.share')));
