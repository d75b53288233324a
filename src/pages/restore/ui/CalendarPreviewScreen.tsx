import type {ReactNode} from 'react';
import type {CalendarPreview} from '../../../features/calendar-files';
import {strings} from '../../../shared/locale';
import {AppButton, OptionRow, ScrollScreen, SectionHeading} from '../../../shared/ui';
import {CalendarIssueItem} from './CalendarIssueItem';
import {FileHeading} from './FileHeading';

interface CalendarPreviewScreenProps {
  header: ReactNode;
  fileName: string | null;
  calendar: CalendarPreview;
  onImport: () => void;
  onChooseFile: () => void;
}

const text = strings.calendar;

function describeOutlook({newTodos, issues}: CalendarPreview): string {
  if (newTodos.length === 0) return text.nothingNew;
  return issues.length === 0 ? text.noIssues : text.hasIssues;
}

export function CalendarPreviewScreen({
  header,
  fileName,
  calendar,
  onImport,
  onChooseFile,
}: CalendarPreviewScreenProps) {
  const {newTodos, activeCount, completedCount, existingCount, issues} = calendar;
  const footer =
    newTodos.length > 0 ? (
      <AppButton label={text.startImport(newTodos.length)} onPress={onImport} />
    ) : (
      <AppButton
        variant="outline"
        label={strings.backup.restore.chooseAnother}
        onPress={onChooseFile}
      />
    );

  return (
    <ScrollScreen header={header} footer={footer}>
      <FileHeading
        icon="calendar"
        title={fileName ?? text.previewHeading}
        detail={describeOutlook(calendar)}
      />
      <SectionHeading title={strings.backup.restore.contentsHeading} />
      <OptionRow
        icon="tabActive"
        title={strings.backup.summary.active}
        value={String(activeCount)}
      />
      <OptionRow
        icon="tabHistory"
        title={strings.backup.summary.done}
        value={String(completedCount)}
      />
      {existingCount > 0 && (
        <OptionRow icon="bell" title={text.existingTodos} value={String(existingCount)} />
      )}
      {issues.length > 0 && <SectionHeading title={text.issuesHeading} />}
      {issues.map(issue => (
        <CalendarIssueItem key={issue.kind} issue={issue} />
      ))}
    </ScrollScreen>
  );
}
