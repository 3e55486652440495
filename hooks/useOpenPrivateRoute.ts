import { CommonActions } from '@react-navigation/native';
import { useSession } from '../contexts/SessionContext';
import type { PrivateRoute } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens `nextRoute`, after sign-in and the profile form if they are needed. */
export function useOpenPrivateRoute(): (nextRoute: PrivateRoute) => void {
  const navigation = useAppNavigation();
  const { user } = useSession();

  return (nextRoute) => {
    if (!user) navigation.navigate('SignIn', { nextRoute });
    else if (!user.isProfileComplete) navigation.navigate('CompleteProfile', { nextRoute });
    else navigation.dispatch(CommonActions.navigate(nextRoute.name, nextRoute.params));
  };
}
