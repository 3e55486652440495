import type { AppMode, TabParamList } from '../types/navigation';

type TabName = keyof TabParamList;

const OWNER_TABS: string[] = [
  'OwnerOverview',
  'OwnerListings',
  'OwnerLeases',
  'OwnerRent',
] satisfies TabName[];

/** The tab on which each mode starts, and to which Android's back button returns. */
export const FIRST_TABS: Record<AppMode, TabName> = { tenant: 'HomeTab', owner: 'OwnerOverview' };

/** Returns undefined for Profile, which both modes show. */
export function getTabMode(tabName: string | undefined): AppMode | undefined {
  if (tabName === undefined || tabName === 'Account') return undefined;
  return OWNER_TABS.includes(tabName) ? 'owner' : 'tenant';
}
