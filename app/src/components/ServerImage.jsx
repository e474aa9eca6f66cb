import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { buildAuthorizationHeaders } from '../data/httpClient.js';
import { selectToken } from '../data/slices/session.js';
import { usePlatform } from '../runtime/RuntimeContext.js';

/** Shows an uploaded file. One that `isUnpublished` is requested with the session token. */
export function ServerImage({ path, isUnpublished, contentFit = 'cover', label, style, onError }) {
  const { apiUrl, Image } = usePlatform();
  const token = useSelector(selectToken);
  const headers = useMemo(
    () => (isUnpublished ? buildAuthorizationHeaders(token) : undefined),
    [isUnpublished, token],
  );

  return (
    <Image
      uri={apiUrl + path}
      headers={headers}
      contentFit={contentFit}
      accessibilityLabel={label}
      style={style}
      onError={onError}
    />
  );
}
