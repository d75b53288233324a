import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Holds back Cancel, Android Back and the iOS dismiss gesture while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setHeldAction(data.action));

  // iOS reports a prevented swipe back while its transition still runs, and a Modal shown then can
  // freeze the app (react-native-screens#2125). A sheet reports its swipe with the gesture off too.
  useEffect(() => {
    if (!hasChanges) return;
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation, hasChanges]);

  return {
    isPromptVisible: heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discardChanges: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
