import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectToday } from '../../data/slices/clock.js';
import { formatMonthLabel } from '../../i18n/formatters.js';
import { Section } from '../layout/Section.jsx';

export function MonthSection({ month }) {
  const { i18n } = useTranslation();
  const today = useSelector(selectToday);
  return <Section title={formatMonthLabel(month, today, i18n)} />;
}
