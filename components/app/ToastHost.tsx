import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import type { LabelledAction } from '../../types/display';
import { AppText, Icon, TextLink } from '../common';

/** Clears a tab bar or an `ActionBar`. */
const BOTTOM_CLEARANCE = 112;

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: LabelledAction }>): ReactNode {
  const { shadows } = useAppearance();
  const keyboardHeight = useKeyboardHeight();
  if (!isVisible) return null;

  return (
    <View
      role="alert"
      style={{ boxShadow: shadows.overlay, marginBottom: keyboardHeight }}
      className="mx-4 min-h-[52px] flex-row items-center gap-3 self-stretch rounded-card border border-border-strong bg-inverse px-4 py-3">
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
      <AppText variant="label" color="onInverse" className="flex-1">
        {text1}
      </AppText>
      {action && (
        <TextLink
          label={action.label}
          color="inversePrimary"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      // The library avoids the keyboard on iOS only. `ToastCard` does it on both platforms.
      avoidKeyboard={false}
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}
