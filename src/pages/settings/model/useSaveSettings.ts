import {saveSettings, type Settings} from '../../../entities/settings';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {useMessages} from '../../../shared/ui';

/** Returns a function that saves `changes`, and shows an error if the write fails. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const services = useServices();
  const {showError} = useMessages();
  return changes => {
    saveSettings(services, changes).catch(error => {
      logError('saveSettings', error);
      showError(strings.settings.saveFailed);
    });
  };
}
