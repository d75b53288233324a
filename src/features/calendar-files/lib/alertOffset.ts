import type {LocalTime} from '../../../shared/time';

/** Returns the minutes from DUE to the alert. A date's DUE is the start of its day. */
export function getAlertOffsetMinutes(hasTime: boolean, defaultAlertTime: LocalTime): number {
  const [hours = 0, minutes = 0] = defaultAlertTime.split(':').map(Number);
  return hasTime ? 0 : hours * 60 + minutes;
}
