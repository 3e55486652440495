import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ className = '', ...inputProps }: SearchFieldProps): ReactNode {
  const { colors, shadows } = useAppearance();

  return (
    <View
      style={{ boxShadow: shadows.card }}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-full bg-surface pl-4 ${className}`}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholderTextColor={colors.textSecondary}
        style={{ color: colors.textPrimary, fontFamily: FONT_FAMILIES.bold, fontSize: 15 }}
        className="min-h-11 min-w-0 flex-1 outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
