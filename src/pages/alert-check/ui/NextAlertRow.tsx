import {useQuery} from '@tanstack/react-query';
import {strings} from '../../../shared/locale';
import type {AppPlatform} from '../../../shared/platform';
import {useDisplayTime, useServices} from '../../../shared/services';
import {OptionRow} from '../../../shared/ui';

/** Triggers are written after a change is published, and the system announces no change to them. */
const POLL_INTERVAL_MS = 2000;

/** Reads the system's own list, so that the row shows what will really fire. */
async function findNextAlert({clock, notificationScheduler}: AppPlatform) {
  const scheduled = await notificationScheduler.listScheduled();
  const [nextAlert] = scheduled
    .filter(({target, fireAt}) => target !== null && fireAt > clock.getTimestamp())
    .sort((a, b) => a.fireAt - b.fireAt);
  return nextAlert ?? null;
}

export function NextAlertRow() {
  const text = strings.alerts.check;
  const {platform} = useServices();
  const {formatter} = useDisplayTime();
  const {data: nextAlert, isError} = useQuery({
    queryKey: ['nextAlert'],
    queryFn: () => findNextAlert(platform),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  if (isError) return <OptionRow icon="warning" title={text.loadFailed.title} />;
  if (nextAlert === undefined) return null;
  if (nextAlert === null) {
    return <OptionRow icon="clock" title={text.noNextAlert} subtitle={text.noNextAlertAdvice} />;
  }
  const time = formatter.formatTimestamp(nextAlert.fireAt);
  return <OptionRow icon="clock" title={nextAlert.title} subtitle={time} />;
}
