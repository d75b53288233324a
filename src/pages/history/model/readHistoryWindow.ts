import {readListWindow, type WindowRequest} from '../../../shared/paging';
import type {AppServices} from '../../../shared/services';
import {createHistorySource} from '../api/historyQueries';
import type {HistoryCriteria, HistoryEntry} from './historyEntry';

export function readHistoryWindow(
  services: AppServices,
  criteria: HistoryCriteria,
  request: WindowRequest<HistoryEntry>,
) {
  const {timeZone} = services.getTimeContext();
  return readListWindow(createHistorySource(services.database, criteria, timeZone), request);
}
