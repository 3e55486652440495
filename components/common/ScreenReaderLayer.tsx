import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useRequiredContext } from '../../contexts/useRequiredContext';

type LayerStack = [layerIds: string[], setLayerIds: Dispatch<SetStateAction<string[]>>];

const LayerStackContext = createContext<LayerStack | null>(null);

export function ScreenReaderLayerProvider({ children }: PropsWithChildren): ReactNode {
  return <LayerStackContext value={useState<string[]>([])}>{children}</LayerStackContext>;
}

interface ScreenReaderLayerProps extends ViewProps {
  isOpen: boolean;
}

/**
 * Hides its content from screen readers while a layer that opened later is open. Sheets and
 * dialogs are views in the app's own window, so the system does not do this for them.
 */
export function ScreenReaderLayer({ isOpen, ...viewProps }: ScreenReaderLayerProps): ReactNode {
  const layerId = useId();
  const [layerIds, setLayerIds] = useRequiredContext(
    LayerStackContext,
    'ScreenReaderLayerProvider'
  );
  const isCovered = layerIds.slice(0, -1).includes(layerId);

  useEffect(() => {
    if (!isOpen) return undefined;
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, [isOpen, layerId, setLayerIds]);

  return (
    <View
      // Otherwise the props below would unflatten the view, which remounts its native children.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}
