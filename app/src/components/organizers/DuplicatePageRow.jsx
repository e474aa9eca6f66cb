import { isSameName } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { selectOrganizers } from '../../data/slices/catalog.js';
import { InfoRow } from '../InfoRow.jsx';
import { OrganizerLogo } from './OrganizerLogo.jsx';

/** Offers the page that already has `name`, unless the page `ownId` has that name too. */
export function DuplicatePageRow({ name, ownId, subtitle, onPress }) {
  const namesakes = useSelector(selectOrganizers).filter(organizer =>
    isSameName(organizer.name, name),
  );

  if (namesakes.length === 0 || namesakes.some(({ id }) => id === ownId)) return null;

  const [organizer] = namesakes;
  return (
    <InfoRow
      leading={<OrganizerLogo organizer={organizer} />}
      title={organizer.name}
      subtitle={subtitle}
      onPress={() => onPress(organizer.id)}
    />
  );
}
