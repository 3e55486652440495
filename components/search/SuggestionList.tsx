import type { ReactNode } from 'react';
import type { LocalitySuggestion } from '../../types/api';
import { formatQuantity } from '../../utils/text';
import { AppText, IconTile, ListRow, RowGroup, Section } from '../common';

interface SuggestionListProps {
  title: string;
  localities: LocalitySuggestion[];
  onSelect: (name: string) => void;
}

export function SuggestionList({ title, localities, onSelect }: SuggestionListProps): ReactNode {
  if (localities.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {localities.map(({ name, homeCount }) => (
          <ListRow
            key={name}
            title={name}
            leading={<IconTile icon="location-outline" tone="success" size={36} />}
            trailing={
              <AppText variant="caption" color="textSecondary">
                {formatQuantity(homeCount, 'home')}
              </AppText>
            }
            onPress={() => onSelect(name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
