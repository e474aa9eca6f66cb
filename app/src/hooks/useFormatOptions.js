import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectToday } from '../data/slices/clock.js';

/** Returns the last argument of the formatters. */
export function useFormatOptions() {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, today: useSelector(selectToday) };
}
