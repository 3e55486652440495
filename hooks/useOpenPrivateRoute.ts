import { CommonActions, StackActions } from '@react-navigation/native';
import { useSession } from '../contexts/SessionContext';
import type { PrivateRoute } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that opens `nextRoute`, after sign-in and the profile form if they are needed.
 * @param method `navigate` reuses the current screen if it has the same name. `push` never does.
 */
export function useOpenPrivateRoute(
  method: 'navigate' | 'push' = 'navigate'
): (nextRoute: PrivateRoute) => void {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const createAction = method === 'push' ? StackActions.push : CommonActions.navigate;

  return (nextRoute) => {
    if (!user) navigation.navigate('SignIn', { nextRoute });
    else if (!user.isProfileComplete) navigation.navigate('CompleteProfile', { nextRoute });
    else navigation.dispatch(createAction(nextRoute.name, nextRoute.params));
  };
}
