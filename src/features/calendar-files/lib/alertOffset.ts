import {getTimeParts, type LocalTime} from '../../../shared/time';

/** Returns the minutes from DUE to the alert. A date's DUE is the start of its day. */
export function getAlertOffsetMinutes(hasTime: boolean, defaultAlertTime: LocalTime): number {
  const {hour, minute} = getTimeParts(defaultAlertTime);
  return hasTime ? 0 : hour * 60 + minute;
}
