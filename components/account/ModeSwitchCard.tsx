import type { ReactNode } from 'react';
import { useAppMode } from '../../contexts/AppModeContext';
import type { Option } from '../../types/display';
import type { AppMode } from '../../types/navigation';
import { AppText, Card, SegmentedControl } from '../common';

const MODE_OPTIONS: Option<AppMode>[] = [
  { value: 'tenant', label: 'Tenant', icon: 'key-outline' },
  { value: 'owner', label: 'Owner', icon: 'business-outline' },
];

export function ModeSwitchCard(): ReactNode {
  const { mode, setMode } = useAppMode();

  return (
    <Card className="gap-2 p-3">
      <AppText variant="caption" weight="bold" color="textSecondary" className="px-1">
        I’m using Chaabi as
      </AppText>
      <SegmentedControl variant="gradient" options={MODE_OPTIONS} value={mode} onChange={setMode} />
    </Card>
  );
}
