import {getCompletionPercent} from '../model/statistics';

it.each([
  {completedCount: 18, stillOverdueCount: 3, expected: 86},
  {completedCount: 0, stillOverdueCount: 0, expected: null},
  {completedCount: 0, stillOverdueCount: 4, expected: 0},
  {completedCount: 4, stillOverdueCount: 0, expected: 100},
  {completedCount: 999, stillOverdueCount: 1, expected: 99},
  {completedCount: 1, stillOverdueCount: 999, expected: 1},
])(
  'rates $completedCount completed and $stillOverdueCount overdue as $expected',
  ({expected, ...counts}) => {
    expect(getCompletionPercent({...counts, onTimeCount: 0})).toBe(expected);
  },
);
