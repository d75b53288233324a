import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';

/** The one attachment that plays. Leaving the screen or the app resets it to null. */
export function usePlayingAttachmentId() {
  const [playingId, setPlayingId] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background') setPlayingId(null);
      });
      return () => {
        subscription.remove();
        setPlayingId(null);
      };
    }, []),
  );

  return [playingId, setPlayingId] as const;
}
