import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChangeRole } from '../../hooks/useUserRoles';
import type { GrantableRole } from '../../services/userRoles';
import type { ManagedUser } from '../../types/api';
import type { LabelledIcon } from '../../types/display';
import { formatBusinessDate } from '../../utils/dates';
import { formatPhone } from '../../utils/text';
import {
  ConfirmDialog,
  DetailRow,
  Divider,
  IconTile,
  OfflineNotice,
  Sheet,
  SwitchRow,
} from '../common';
import type { SheetProps } from '../common/Sheet';
import { GuideCityField } from './GuideCityField';

interface RoleDescription extends LabelledIcon {
  description: string;
  grantEffect: string;
  revokeEffect: string;
}

const ROLE_DESCRIPTIONS: Record<GrantableRole, RoleDescription> = {
  guide: {
    label: 'Guide',
    icon: 'walk-outline',
    description: 'Shows homes to tenants.',
    grantEffect: 'They can be assigned visits, and those tenants see their phone number.',
    revokeEffect: 'Their upcoming visits go back to the queue for another guide.',
  },
  admin: {
    label: 'Admin',
    icon: 'shield-checkmark-outline',
    description: 'Has full access to this console.',
    grantEffect: 'They can see every address and phone number, and change anyone’s roles.',
    revokeEffect: 'They lose access to the admin console at once.',
  },
};

interface RoleSwitchProps {
  user: ManagedUser;
  grantableRole: GrantableRole;
  onChanged: (user: ManagedUser) => void;
}

function RoleSwitch({ user, grantableRole: role, onChanged }: RoleSwitchProps): ReactNode {
  const roleChange = useChangeRole();
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept apart from `user.roles`, so the dialog's text stays the same while it fades out.
  const [isGranted, setIsGranted] = useState(false);
  const { icon, grantEffect, revokeEffect, ...rowProps } = ROLE_DESCRIPTIONS[role];
  const verb = isGranted ? 'Grant' : 'Revoke';

  function askForConfirmation(newValue: boolean): void {
    setIsGranted(newValue);
    setIsConfirming(true);
  }

  function submitChange(): void {
    roleChange.mutate(
      { userId: user.id, role, isGranted },
      { onSuccess: onChanged, onSettled: () => setIsConfirming(false) }
    );
  }

  return (
    <>
      <SwitchRow
        {...rowProps}
        leading={<IconTile icon={icon} />}
        value={user.roles.includes(role)}
        onChange={askForConfirmation}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`${verb} the ${role} role?`}
        message={isGranted ? grantEffect : revokeEffect}
        confirmButton={{
          label: verb,
          variant: isGranted ? 'primary' : 'destructive',
          requiresConnection: true,
          isLoading: roleChange.isPending,
          onPress: submitChange,
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

interface UserRolesSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  user: ManagedUser;
  onChanged: (user: ManagedUser) => void;
}

export function UserRolesSheet({ user, onChanged, ...sheetProps }: UserRolesSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} title={user.name || user.email}>
      <View className="gap-2 rounded-card bg-surface-muted p-4">
        <DetailRow label="Email" value={user.email} />
        <DetailRow label="Phone" value={user.phone ? formatPhone(user.phone) : 'Not added yet'} />
        <DetailRow label="Joined" value={formatBusinessDate(user.createdAt)} />
      </View>
      <View>
        <RoleSwitch user={user} grantableRole="guide" onChanged={onChanged} />
        {user.roles.includes('guide') && (
          <View className="pb-3">
            <GuideCityField guide={user} onChanged={onChanged} />
          </View>
        )}
        <Divider />
        <RoleSwitch user={user} grantableRole="admin" onChanged={onChanged} />
      </View>
      <OfflineNotice message="Reconnect to change roles." />
    </Sheet>
  );
}
