import type { ReactNode } from 'react';
import { ActionBar } from './ActionBar';
import { Button, type ButtonProps } from './Button';
import { UnsavedInputGuard } from './UnsavedInputGuard';

interface SubmitBarProps extends Omit<ButtonProps, 'requiresConnection' | 'className'> {
  offlineMessage: string;
  hasUnsavedInput: boolean;
}

/** The bottom of a form that has one button. It also guards the form's unsaved input. */
export function SubmitBar({
  offlineMessage,
  hasUnsavedInput,
  ...buttonProps
}: SubmitBarProps): ReactNode {
  return (
    <>
      <ActionBar offlineMessage={offlineMessage}>
        <Button {...buttonProps} requiresConnection className="flex-1" />
      </ActionBar>
      <UnsavedInputGuard hasUnsavedInput={hasUnsavedInput} />
    </>
  );
}
