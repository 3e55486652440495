import type { ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import type { Role } from '../../types/api';
import { EmptyView, Screen, ScreenHeader } from '../common';
import { SessionGate } from './SessionGate';

interface RoleGateProps {
  requiredRole: Extract<Role, 'guide' | 'admin'>;
  children: ReactNode;
}

/** Renders `children` only for a signed-in user who has `requiredRole`. */
export function RoleGate({ requiredRole, children }: RoleGateProps): ReactNode {
  const { user } = useSession();
  if (!user || user.roles.includes(requiredRole)) return <SessionGate>{children}</SessionGate>;

  return (
    <Screen>
      <ScreenHeader title="Chaabi" />
      <EmptyView
        illustration="noResults"
        title={`For ${requiredRole}s only`}
        message={`Your account does not have the ${requiredRole} role. Ask a Chaabi admin if you need it.`}
      />
    </Screen>
  );
}
