import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  /** Shown below the field while it has no `error`. */
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a form control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label" weight="extrabold">
        {label}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}
