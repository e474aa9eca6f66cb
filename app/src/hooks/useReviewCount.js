import { isModerator } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { selectUser } from '../data/slices/session.js';
import { useScreenQuery } from './queryHooks.js';

/** Returns the number of submissions that wait for review; 0 unless the user is a moderator. */
export function useReviewCount() {
  const isEnabled = useSelector(state => isModerator(selectUser(state)));
  return useScreenQuery('getReviewPage', 1, { isEnabled }).data?.totalCount ?? 0;
}
