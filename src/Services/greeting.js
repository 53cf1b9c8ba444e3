import {i18n} from '../Localization/i18n';
import {formatTime} from './dateTime';

// Indonesian has four greetings. Each applies until its `endTime` in WIB.
const DAY_PARTS = [
  {endTime: '03:00', name: 'evening'},
  {endTime: '12:00', name: 'morning'},
  {endTime: '15:00', name: 'midday'},
  {endTime: '18:00', name: 'afternoon'},
  {endTime: '24:00', name: 'evening'},
];

/** `Good morning, Siti`. It skips initials and titles, such as `M.` and `Hj.`. */
export function formatGreeting(now, fullName = '') {
  const dayPart = DAY_PARTS.find(({endTime}) => formatTime(now) < endTime);
  const firstName = fullName.split(/[\s,]+/).find(word => !word.endsWith('.'));
  return [i18n.t(`home.greetings.${dayPart.name}`), firstName]
    .filter(Boolean)
    .join(', ');
}
