import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardPrompt {
  isVisible: boolean;
  discardChanges: () => void;
  keepChanges: () => void;
  /** Goes back without asking, once the changes are stored. */
  leaveScreen: () => void;
}

/** Holds back any way of leaving the screen, Android's back button included, until confirmed. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isVisible: pendingAction !== null,
    discardChanges() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    keepChanges: () => setPendingAction(null),
    leaveScreen() {
      isLeavingAllowed.current = true;
      navigation.goBack();
    },
  };
}
