import { EventRow } from './EventRow.jsx';
import { MonthSection } from './MonthSection.jsx';

/** Renders an item of groupEventsByMonth. */
export const renderEventItem = item =>
  item.month ? <MonthSection month={item.month} /> : <EventRow event={item} />;
