import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectToday } from '../../data/slices/clock.js';
import { DateField } from '../forms/DateField.jsx';

export function DeadlineField() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const start = useWatch({ name: 'start' });

  return (
    <DateField
      name="registrationDeadline"
      label={t('field.registrationDeadline')}
      hint={t('eventEditor.deadlineHint')}
      initialValue={start.date ?? today}
      isOptional
    />
  );
}
