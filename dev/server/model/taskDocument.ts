import {NULL_DATE} from './serverEnvironment';

export interface TaskDocument {
  id: number;
  project_id: number;
  title: string;
  description: string;
  done: boolean;
  done_at: string;
  due_date: string;
  start_date: string;
  end_date: string;
  repeat_after: number;
  repeat_mode: number;
  priority: number;
  percent_done: number;
  hex_color: string;
  is_favorite: boolean;
  assignees: {id: number; username?: string}[] | null;
  reminders: {reminder?: string; relative_to?: string; relative_period?: number}[] | null;
  labels: {id: number; title: string}[] | null;
  created: string;
  updated: string;
}

/** The fields that an update resets to these values when its body omits them. */
export const REPLACED_FIELD_DEFAULTS = {
  description: '',
  done: false,
  due_date: NULL_DATE,
  start_date: NULL_DATE,
  end_date: NULL_DATE,
  repeat_after: 0,
  repeat_mode: 0,
  priority: 0,
  percent_done: 0,
  hex_color: '',
  is_favorite: false,
  assignees: null,
  reminders: null,
} satisfies Partial<TaskDocument>;
