import { EVENT_TYPES } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { Chips } from '../controls/Chips.jsx';
import { TypeDot } from './TypeDot.jsx';

export function TypeChips({ selection, onChange }) {
  const { t } = useTranslation();
  const options = EVENT_TYPES.map(type => ({
    value: type,
    label: t(`filter.${type}`),
    leading: <TypeDot type={type} />,
  }));
  return <Chips options={options} selection={selection} onChange={onChange} />;
}
