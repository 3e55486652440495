import { useState, type ReactNode } from 'react';
import { useAppearance, type AppearancePreference } from '../../contexts/AppearanceContext';
import type { Option } from '../../types/display';
import { MenuRow, OptionSheet } from '../common';

const OPTIONS: Option<AppearancePreference>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppearanceRow(): ReactNode {
  const { preference, setPreference } = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="moon-outline"
        label="Appearance"
        value={OPTIONS.find(({ value }) => value === preference)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Appearance"
        options={OPTIONS}
        value={preference}
        onChange={setPreference}
      />
    </>
  );
}
