import { describeMove } from '../../components/events/describeMove.js';

export const listWarnings = (event, isOverlapping, i18n) => [
  ...describeMove(event, i18n),
  ...(isOverlapping ? [i18n.t('myEvents.overlap')] : []),
];
