import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';

/** Holds back Cancel, Android Back and the iOS dismiss gesture while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setHeldAction(data.action));

  return {
    isPromptVisible: heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discardChanges: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
