import { getDisplayHost } from '@amberlap/shared';
import { useDispatch } from 'react-redux';
import { openLink } from '../services/links.js';
import { InfoRow } from './InfoRow.jsx';

/** An InfoRow that opens `url` in another app. */
export function LinkRow({ url, ...rowProps }) {
  const dispatch = useDispatch();
  return (
    <InfoRow
      role="link"
      subtitle={getDisplayHost(url)}
      trailingIcon="open-in-new"
      onPress={() => dispatch(openLink(url))}
      {...rowProps}
    />
  );
}
