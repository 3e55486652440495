import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AdminSummary } from '../../types/api';
import { MenuRow, RowGroup, Section } from '../common';

interface ConsoleMenuProps {
  cityId: string | undefined;
  summary: AdminSummary;
}

export function ConsoleMenu({ cityId, summary }: ConsoleMenuProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Section title="Manage">
      <RowGroup>
        <MenuRow
          icon="time-outline"
          label="Slot templates"
          onPress={() => navigation.navigate('SlotTemplates', { cityId })}
        />
        <MenuRow
          icon="reader-outline"
          label="Action log"
          onPress={() => navigation.navigate('AdminActionLog')}
        />
      </RowGroup>
    </Section>
  );
}
