import { colorScheme, vars } from 'nativewind';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { useRequiredContext } from './useRequiredContext';
import { useStoredChoice } from './useStoredChoice';

const STORAGE_KEY = 'chaabi.appearance';
const PREFERENCES = ['system', 'light', 'dark'] as const;

export type AppearancePreference = (typeof PREFERENCES)[number];

interface AppearanceValue extends Theme {
  preference: AppearancePreference;
  setPreference: (preference: AppearancePreference) => void;
}

const AppearanceContext = createContext<AppearanceValue | null>(null);

/** The CSS variables behind the colour classes of tailwind.config.ts. */
function toColorVariables({ colors }: Theme): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]))
  );
}

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const [preference, setPreference] = useStoredChoice(STORAGE_KEY, PREFERENCES);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Native pickers and the keyboard follow the preference too.
  useEffect(() => {
    if (preference) colorScheme.set(preference);
  }, [preference]);

  const colorVariables = useMemo(() => toColorVariables(theme), [theme]);
  const value = useMemo(
    () => preference && { ...theme, preference, setPreference },
    [theme, preference, setPreference]
  );
  if (!value) return null;

  return (
    <AppearanceContext.Provider value={value}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </AppearanceContext.Provider>
  );
}

export function useAppearance(): AppearanceValue {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
