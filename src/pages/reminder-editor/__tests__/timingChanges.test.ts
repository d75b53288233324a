import {changeDate} from '../model/timingChanges';

const MONDAY = '2027-01-11';
const THURSDAY = '2027-01-14';

function moveToThursday(repeatRule) {
  return changeDate({date: MONDAY, time: null, repeatRule}, THURSDAY, MONDAY).repeatRule;
}

it('moves a default weekday with the date', () => {
  expect(moveToThursday({kind: 'weekly', weekdays: [1]})).toEqual({kind: 'weekly', weekdays: [4]});
});

it('keeps weekdays that the user chose', () => {
  const repeatRule = {kind: 'weekly', weekdays: [1, 3]};

  expect(moveToThursday(repeatRule)).toEqual(repeatRule);
});

it('moves a yearly rule with the date', () => {
  const repeatRule = moveToThursday({kind: 'yearly', month: 2, dayOfMonth: 29});

  expect(repeatRule).toEqual({kind: 'yearly', month: 1, dayOfMonth: 14});
});

it('clears the time with the date', () => {
  expect(changeDate({date: MONDAY, time: '18:00', repeatRule: null}, null, MONDAY).time).toBeNull();
});
