import {Linking} from 'react-native';
import {logError} from '../../lib';
import {strings} from '../../locale';
import {useMessages} from './MessageProvider';

/** Returns a function that opens `url` in another app, and shows a message when none can. */
export function useOpenLink(): (url: string) => void {
  const {showError} = useMessages();
  return url => {
    Linking.openURL(url).catch(error => {
      logError('Linking.openURL', error);
      showError(strings.common.linkFailed);
    });
  };
}
