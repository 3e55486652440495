import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ManagedUserCard } from '../../components/admin/ManagedUserCard';
import { UserRolesSheet } from '../../components/admin/UserRolesSheet';
import {
  EmptyView,
  ListSkeleton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '../../components/common';
import { useManagedCities } from '../../hooks/useManagedCities';
import { useUserSearch } from '../../hooks/useUserRoles';
import type { GrantableRole } from '../../services/userRoles';
import type { ManagedUser } from '../../types/api';
import type { Option } from '../../types/display';

const ROLE_FILTERS: Option<GrantableRole | undefined>[] = [
  { value: undefined, label: 'Everyone' },
  { value: 'guide', label: 'Guides' },
  { value: 'admin', label: 'Admins' },
];

export function UserRolesScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<GrantableRole>();
  const [selectedUser, setSelectedUser] = useState<ManagedUser>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usersQuery = useUserSearch(searchText, role);
  const cities = useManagedCities().data?.items;

  function openUser(user: ManagedUser): void {
    setSelectedUser(user);
    setIsSheetOpen(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Guides and roles" />
      <View className="gap-3 px-gutter pb-2">
        <SearchField
          placeholder="Name, email or phone"
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl options={ROLE_FILTERS} value={role} onChange={setRole} />
      </View>
      <PagedList
        query={usersQuery}
        skeleton={<ListSkeleton leading="icon" />}
        renderItem={(user) => (
          <ManagedUserCard
            user={user}
            guideCityName={cities?.find(({ id }) => id === user.guideCityId)?.name}
            onPress={() => openUser(user)}
          />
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
