import {buildLocalDate, getDateParts} from '../../../shared/time';

const COMMON_YEAR = 2001;
const LEAP_YEAR = 2000;
const SHORTEST_MONTH_LENGTH = 28;
const LONGEST_MONTH_LENGTH = 31;

/** The shortest and longest length of the months in which a rule occurs. */
export interface MonthLengths {
  min: number;
  max: number;
}

export const ANY_MONTH: MonthLengths = {min: SHORTEST_MONTH_LENGTH, max: LONGEST_MONTH_LENGTH};

export function getMonthLengths(month: number): MonthLengths {
  const getLength = (year: number) =>
    getDateParts(buildLocalDate({year, month, day: LONGEST_MONTH_LENGTH})).day;
  return {min: getLength(COMMON_YEAR), max: getLength(LEAP_YEAR)};
}
