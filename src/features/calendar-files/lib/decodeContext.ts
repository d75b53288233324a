import type {Settings} from '../../../entities/settings';
import type {LocalDate, TimeContext} from '../../../shared/time';
import type {ReportIssue} from '../model/calendarIssue';
import type {CalendarZones} from './calendarTime';

export interface CalendarContext extends TimeContext {
  today: LocalDate;
  zones: CalendarZones;
  settings: Pick<Settings, 'defaultAlertTime' | 'onTimeGraceMinutes'>;
}

export interface TodoContext extends CalendarContext {
  reportIssue: ReportIssue;
}
