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
import { useUserSearch } from '../../hooks/useUserRoles';
import type { GrantableRole } from '../../services/userRoles';
import type { User } from '../../types/api';
import type { Option } from '../../types/display';
import { formatPhone } from '../../utils/text';

const ROLE_FILTERS: Option<GrantableRole | undefined>[] = [
  { value: undefined, label: 'Everyone' },
  { value: 'guide', label: 'Guides' },
  { value: 'admin', label: 'Admins' },
];

function RoleBadges({ user }: { user: User }): ReactNode {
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
  const [selectedUser, setSelectedUser] = useState<User>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usersQuery = useUserSearch(searchText, role);

  function openUser(user: User): void {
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
              subtitle={user.phone ? formatPhone(user.phone) : user.email}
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
