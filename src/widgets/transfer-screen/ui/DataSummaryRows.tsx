import type {DataSummary} from '../../../features/backup-data';
import {strings} from '../../../shared/locale';
import {OptionRow} from '../../../shared/ui';

const text = strings.backup.summary;

export function DataSummaryRows({summary}: {summary: DataSummary}) {
  const {activeCount, doneCount, completionCount, attachmentCount, attachmentBytes} = summary;
  return (
    <>
      <OptionRow icon="tabActive" title={text.active} value={String(activeCount)} />
      <OptionRow icon="tabHistory" title={text.done} value={String(doneCount)} />
      <OptionRow icon="tabStatistics" title={text.completions} value={String(completionCount)} />
      <OptionRow
        icon="attach"
        title={text.attachments}
        value={text.attachmentTotal(attachmentCount, attachmentBytes)}
      />
    </>
  );
}
