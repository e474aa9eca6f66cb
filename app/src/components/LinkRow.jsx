import { getLinkLabel } from '@amberlap/shared';
import { useDispatch } from 'react-redux';
import { openLink } from '../services/links.js';
import { InfoRow } from './InfoRow.jsx';

/** An InfoRow that opens `url` in another app. `allUrls` are the links that it is listed with. */
export function LinkRow({ url, allUrls = [], ...rowProps }) {
  const dispatch = useDispatch();
  return (
    <InfoRow
      role="link"
      subtitle={getLinkLabel(url, allUrls)}
      trailingIcon="open-in-new"
      onPress={() => dispatch(openLink(url))}
      {...rowProps}
    />
  );
}
