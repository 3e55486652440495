import { Fragment, type ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyView, Screen, ScreenHeader } from '../common';
import type { EmptyViewProps } from '../common/EmptyView';

interface SessionGateProps extends Partial<Pick<EmptyViewProps, 'illustration' | 'message'>> {
  /** The large title of a tab. Without it the prompt has a back button. */
  tabTitle?: string;
  children: ReactNode;
}

/** Renders `children` for a signed-in user, and an invitation to sign in for a guest. */
export function SessionGate({
  tabTitle,
  illustration = 'noListings',
  message = 'This page is private to your account.',
  children,
}: SessionGateProps): ReactNode {
  const navigation = useAppNavigation();
  const { user } = useSession();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;

  return (
    <Screen>
      <ScreenHeader title={tabTitle ?? 'Chaabi'} variant={tabTitle ? 'tab' : 'stack'} />
      <EmptyView
        illustration={illustration}
        title="Sign in to continue"
        message={message}
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
