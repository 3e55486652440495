import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { IconName } from '../../types/display';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value. Undefined shows `placeholder`. */
  text: string | undefined;
  placeholder: string;
  /** Secondary text after the value. */
  note?: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  text,
  placeholder,
  note,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const borderClassName = frameProps.error
    ? 'border-2 border-danger'
    : 'border border-border-strong';

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text ?? placeholder}`}
        accessibilityHint={frameProps.error ?? note}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-12 flex-row items-center gap-2 rounded-input bg-surface px-3.5 ${borderClassName}`}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1.5">
          <AppText
            weight="bold"
            color={text ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            className="shrink">
            {text ?? placeholder}
          </AppText>
          {note !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}
