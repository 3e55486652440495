import { useAppMode } from '../contexts/AppModeContext';
import type { HomeStackParamList } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the search results from a screen outside the Home tab. */
export function useOpenResults(): (params?: HomeStackParamList['Results']) => void {
  const navigation = useAppNavigation();
  const { setMode } = useAppMode();

  return (params) => {
    setMode('tenant');
    navigation.navigate(
      'Tabs',
      { screen: 'HomeTab', params: { screen: 'Results', params, initial: false, pop: true } },
      { pop: true }
    );
  };
}
