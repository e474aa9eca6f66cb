import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EventRow } from '../../components/events/EventRow.jsx';
import { listWarnings } from './listWarnings.js';

export const UpcomingRow = memo(function UpcomingRow({ event, isOverlapping }) {
  const { i18n } = useTranslation();
  return <EventRow event={event} badgeLabels={listWarnings(event, isOverlapping, i18n)} />;
});
