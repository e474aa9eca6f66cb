import { findDuplicateRecord } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { selectOrganizers } from '../../data/slices/catalog.js';
import { InfoRow } from '../InfoRow.jsx';
import { OrganizerLogo } from './OrganizerLogo.jsx';

/** Offers the page that already has `name`, unless the page `ownId` has that name too. */
export function DuplicatePageRow({ name, ownId, subtitle, onPress }) {
  const organizer = findDuplicateRecord({ id: ownId, name }, useSelector(selectOrganizers));

  if (!organizer) return null;
  return (
    <InfoRow
      leading={<OrganizerLogo organizer={organizer} />}
      title={organizer.name}
      subtitle={subtitle}
      onPress={() => onPress(organizer.id)}
    />
  );
}
