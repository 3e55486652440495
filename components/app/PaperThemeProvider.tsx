import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { FONT_FAMILIES, type Theme } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';

const FONTS = configureFonts({ config: { fontFamily: FONT_FAMILIES.semibold, letterSpacing: 0 } });

function toPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onAction,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

/** Gives Paper's inputs, dialogs and switches the app's tokens. */
export function PaperThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useAppearance();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>;
}
