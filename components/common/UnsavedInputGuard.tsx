import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmDialog } from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface UnsavedInputGuardProps {
  hasUnsavedInput: boolean;
  /** Deletes any stored copy of the input. The screen closes after it resolves. */
  onDiscard?: () => Promise<void>;
}

/**
 * Asks before the back button or gesture discards typed input. It lets `replace` and `popTo`
 * through, so a screen leaves with one of those after it has saved.
 */
export function UnsavedInputGuard({
  hasUnsavedInput,
  onDiscard,
}: UnsavedInputGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  async function discardInput(): Promise<void> {
    setBlockedAction(null);
    if (onDiscard) await onDiscard();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmButton={{ label: 'Discard', variant: 'destructive', onPress: discardInput }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
