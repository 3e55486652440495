import type { ReactNode, Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { FONT_FAMILIES, RADII } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

const SINGLE_LINE_STYLE = { height: 50 };
const MULTILINE_STYLE = { minHeight: 112 };
const MULTILINE_CONTENT_STYLE = { paddingTop: 12, paddingBottom: 12 };
const PREFIXED_CONTENT_STYLE = { paddingLeft: 36 };

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'label' | 'error' | 'ref' | 'style'> {
  ref?: Ref<NativeTextInput>;
  /** One character before the text. Paper's `TextInput.Affix` is hidden while a field is empty. */
  prefix?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  prefix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <TextInput
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          // On iOS this also adds a Done button to the number pads, which have no return key.
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          error={error !== undefined}
          placeholderTextColor={colors.textSecondary}
          outlineStyle={{ borderRadius: RADII.input }}
          style={[
            { backgroundColor: colors.surface },
            inputProps.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE,
          ]}
          contentStyle={[
            { fontFamily: FONT_FAMILIES.semibold },
            inputProps.multiline && MULTILINE_CONTENT_STYLE,
            prefix !== undefined && PREFIXED_CONTENT_STYLE,
          ]}
          {...(inputProps as TextInputProps)}
        />
        {prefix !== undefined && (
          <AppText
            aria-hidden
            color="textSecondary"
            style={{ pointerEvents: 'none' }}
            className="absolute left-4">
            {prefix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}
