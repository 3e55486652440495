import { useState, type ReactNode } from 'react';
import { useSignOut } from '../../hooks/useAccount';
import { ConfirmDialog, MenuRow } from '../common';

export function SignOutRow(): ReactNode {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        variant="action"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out of Chaabi?"
        message="Your bookings, visits and payments stay in your account."
        confirmButton={{ label: 'Sign out', isLoading: signOut.isPending, onPress: signOut.mutate }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
