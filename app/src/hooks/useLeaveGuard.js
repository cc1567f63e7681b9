// Asks before leaving a screen that holds unsaved work. Spread the result onto a ConfirmDialog.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export function useLeaveGuard(hasUnsavedWork) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasUnsavedWork, ({ data }) => setHeldAction(data.action));

  return {
    visible: heldAction !== null,
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmTitle: 'Discard',
    cancelTitle: 'Keep editing',
    danger: true,
    onCancel: () => setHeldAction(null),
    onConfirm: () => {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
