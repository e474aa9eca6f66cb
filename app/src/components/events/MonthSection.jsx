import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatMonthLabel } from '../../i18n/formatters.js';
import { NO_MONTH } from '../../rules/groupEventsByMonth.js';
import { Section } from '../layout/Section.jsx';

export function MonthSection({ month }) {
  const options = useFormatOptions();
  return (
    <Section
      title={month === NO_MONTH ? options.t('event.noDate') : formatMonthLabel(month, options)}
    />
  );
}
