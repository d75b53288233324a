import {activeList} from './en/activeList';
import {alerts} from './en/alerts';
import {app} from './en/app';
import {attachments} from './en/attachments';
import {backup} from './en/backup';
import {calendar} from './en/calendar';
import {common} from './en/common';
import {dates} from './en/dates';
import {detail} from './en/detail';
import {editor} from './en/editor';
import {history} from './en/history';
import {quickAdd} from './en/quickAdd';
import {reminder} from './en/reminder';
import {server} from './en/server';
import {settings} from './en/settings';
import {statistics} from './en/statistics';
import {sync} from './en/sync';
import {system} from './en/system';
import {taskText} from './en/taskText';

/** Every text that users see. A text with parameters is a function. */
export const strings = {
  activeList,
  alerts,
  app,
  attachments,
  backup,
  calendar,
  common,
  dates,
  detail,
  editor,
  history,
  quickAdd,
  reminder,
  server,
  settings,
  statistics,
  sync,
  system,
  taskText,
};
