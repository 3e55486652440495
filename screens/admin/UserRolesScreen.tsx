import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { UserRolesSheet } from '../../components/admin/UserRolesSheet';
import {
  Avatar,
  Card,
  EmptyView,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
  StatusBadge,
} from '../../components/common';
import { useManagedCities } from '../../hooks/useManagedCities';
import { useUserSearch } from '../../hooks/useUserRoles';
import type { GrantableRole } from '../../services/userRoles';
import type { ManagedUser } from '../../types/api';
import type { Option } from '../../types/display';
import { formatPhone } from '../../utils/text';

const ROLE_FILTERS: Option<GrantableRole | undefined>[] = [
  { value: undefined, label: 'Everyone' },
  { value: 'guide', label: 'Guides' },
  { value: 'admin', label: 'Admins' },
];

function RoleBadges({ user }: { user: ManagedUser }): ReactNode {
  return (
    <View className="items-end gap-1">
      {user.roles.includes('admin') && (
        <StatusBadge label="Admin" tone="success" icon="shield-checkmark" />
      )}
      {user.roles.includes('guide') && <StatusBadge label="Guide" tone="info" icon="walk" />}
    </View>
  );
}

export function UserRolesScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<GrantableRole>();
  const [selectedUser, setSelectedUser] = useState<ManagedUser>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usersQuery = useUserSearch(searchText, role);
  const cities = useManagedCities().data?.items;

  function describeUser({ phone, email, guideCityId }: ManagedUser): string {
    const guideCity = cities?.find(({ id }) => id === guideCityId);
    return [phone ? formatPhone(phone) : email, guideCity?.name].filter(Boolean).join('\n');
  }

  function openUser(user: ManagedUser): void {
    setSelectedUser(user);
    setIsSheetOpen(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Guides and roles" />
      <View className="gap-3 px-gutter pb-2">
        <SearchField
          placeholder="Search by name, email or phone"
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl options={ROLE_FILTERS} value={role} onChange={setRole} />
      </View>
      <PagedList
        query={usersQuery}
        renderItem={(user) => (
          <Card className="px-4">
            <ListRow
              leading={<Avatar name={user.name || user.email} />}
              title={user.name || 'No name yet'}
              subtitle={describeUser(user)}
              trailing={<RoleBadges user={user} />}
              onPress={() => openUser(user)}
            />
          </Card>
        )}
        emptyView={
          <EmptyView
            illustration="noResults"
            title="No one found"
            message="People appear under Everyone after their first sign-in."
          />
        }
      />
      {selectedUser && (
        <UserRolesSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          user={selectedUser}
          onChanged={setSelectedUser}
        />
      )}
    </Screen>
  );
}
