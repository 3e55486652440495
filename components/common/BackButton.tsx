import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton icon="chevron-back" label="Go back" onPress={navigation.goBack} />;
}
