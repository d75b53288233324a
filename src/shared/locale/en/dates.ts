import {formatCount} from '../formatCount';

export const dates = {
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  minutes: (count: number) => `${count} min`,
  hours: (count: number) => formatCount(count, 'hour'),
  days: (count: number) => formatCount(count, 'day'),
};
