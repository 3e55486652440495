import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../../services/errors';
import { CACHE_STORAGE_KEYS, createOfflineCache } from '../../services/offlineCache/offlineCache';
import { createQueryClient } from '../../services/queryClient';
import type { User } from '../../types/api';
import { buildUser } from '../support/records/users';

const DAY_MS = 24 * 60 * 60_000;
const CITIES_KEY = ['public', 'cities'];
const VISITS_KEY = ['visits', { role: 'tenant' }];

let stopPersisting: (() => void) | undefined;

/** Ends the previous run of the app, and starts one with an empty memory. */
async function launchApp({ user = buildUser() as User | null, appVersion = '1.0.0' } = {}) {
  stopPersisting?.();
  const queryClient = createQueryClient();
  const cache = createOfflineCache(queryClient, appVersion, () => user);
  await cache.restoreQueries();
  stopPersisting = cache.startPersisting();
  return { queryClient, cache };
}

function waitForWrite() {
  return jest.advanceTimersByTimeAsync(1000);
}

async function storeQuery(queryKey: QueryKey, data: unknown, user = buildUser()) {
  const app = await launchApp({ user });
  app.queryClient.setQueryData(queryKey, data);
  await waitForWrite();
  return app;
}

async function readAfterRestart(queryKey: QueryKey, options?: Parameters<typeof launchApp>[0]) {
  return (await launchApp(options)).queryClient.getQueryData(queryKey);
}

/** The home at index 0 is the most recently viewed. */
async function viewHomes(homeCount: number, description = '') {
  const { queryClient } = await launchApp();
  for (let index = 0; index < homeCount; index++) {
    queryClient.setQueryData(
      ['listing', index],
      { description },
      { updatedAt: Date.now() - index }
    );
  }
  await waitForWrite();
  return queryClient;
}

async function failVisitsRefetch(error: ApiError) {
  const { queryClient } = await storeQuery(VISITS_KEY, 'visits');
  await queryClient.prefetchQuery({ queryKey: VISITS_KEY, queryFn: () => Promise.reject(error) });
  await waitForWrite();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  jest.clearAllMocks();
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

describe('a restart', () => {
  it('restores a query as stale, with its fetch time', async () => {
    await storeQuery(CITIES_KEY, 'cities');

    const { queryClient } = await launchApp();

    expect(queryClient.getQueryState(CITIES_KEY)).toMatchObject({
      data: 'cities',
      dataUpdatedAt: 1_800_000_000_000,
      isInvalidated: true,
    });
  });

  it('restores a query whose last refetch could not reach the server', async () => {
    await failVisitsRefetch(new ApiError(null, { code: 'unreachable', message: '' }));

    expect(await readAfterRestart(VISITS_KEY)).toBe('visits');
  });

  it('omits a record that the server no longer shows to the user', async () => {
    await failVisitsRefetch(new ApiError(404, { code: 'not_found', message: '' }));

    expect(await readAfterRestart(VISITS_KEY)).toBeUndefined();
  });

  it.each([[CITIES_KEY], [VISITS_KEY]])('discards %j of another app version', async (queryKey) => {
    await storeQuery(queryKey, 'data');

    expect(await readAfterRestart(queryKey, { appVersion: '1.1.0' })).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it.each([
    [13, 'visits'],
    [15, undefined],
  ])('after %i days restores %s', async (dayCount, expected) => {
    await storeQuery(VISITS_KEY, 'visits');
    jest.advanceTimersByTime(dayCount * DAY_MS);

    expect(await readAfterRestart(VISITS_KEY)).toBe(expected);
  });
});

describe('bounds', () => {
  it('stores the 30 most recently viewed homes', async () => {
    await viewHomes(31);

    expect(await readAfterRestart(['listing', 29])).toBeDefined();
    expect(await readAfterRestart(['listing', 30])).toBeUndefined();
  });

  it('evicts the other homes from memory', async () => {
    const queryClient = await viewHomes(100);

    expect(queryClient.getQueryCache().getAll()).toHaveLength(30);
  });

  it('stores the first two pages of a list', async () => {
    const { queryClient } = await launchApp();
    await queryClient.prefetchInfiniteQuery({
      queryKey: VISITS_KEY,
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (lastPage: number) => lastPage + 1,
      pages: 5,
    });
    await waitForWrite();

    expect(await readAfterRestart(VISITS_KEY)).toEqual({ pages: [1, 2], pageParams: [1, 2] });
  });

  it('keeps an entry of three-byte characters under 900 KB', async () => {
    await viewHomes(30, 'घ'.repeat(29_000));

    const entry = await AsyncStorage.getItem(CACHE_STORAGE_KEYS.private);

    expect(Buffer.byteLength(String(entry))).toBeGreaterThan(800_000);
    expect(Buffer.byteLength(String(entry))).toBeLessThan(900_000);
  });

  it('keeps visits when viewed homes fill the entry', async () => {
    await storeQuery(VISITS_KEY, 'v'.repeat(29_000));

    await viewHomes(30, 'h'.repeat(29_000));

    expect(await readAfterRestart(VISITS_KEY)).toHaveLength(29_000);
  });
});

describe('privacy', () => {
  it.each([
    ['another user', buildUser({ id: 'user-2' })],
    ['a guest', null],
  ])("discards a user's entry when the app opens for %s", async (_name, user) => {
    await storeQuery(VISITS_KEY, 'visits');

    expect(await readAfterRestart(VISITS_KEY, { user })).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('cancels a pending write when the private entry is removed', async () => {
    const { queryClient, cache } = await storeQuery(VISITS_KEY, 'visits');
    queryClient.setQueryData(VISITS_KEY, 'newer visits');

    await cache.removePrivateEntry();
    await waitForWrite();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stores no private query of an admin', async () => {
    await storeQuery(['visit', 'visit-1'], 'visit', buildUser({ roles: ['tenant', 'admin'] }));

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stores no private query after the admin role is revoked', async () => {
    const user = buildUser({ roles: ['tenant', 'admin'] });
    const { queryClient } = await storeQuery(['visit', 'visit-1'], 'visit', user);
    user.roles = ['tenant'];

    queryClient.setQueryData(VISITS_KEY, 'visits');
    await waitForWrite();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stores no query outside the listed groups', async () => {
    const { queryClient } = await launchApp();
    queryClient.setQueryData(['payouts', 'summary'], 'payouts');
    queryClient.setQueryData(VISITS_KEY, 'visits');
    await waitForWrite();

    expect(await readAfterRestart(['payouts', 'summary'])).toBeUndefined();
  });

  it('stores no record that embeds bank details', async () => {
    await storeQuery(['bookings', 'booking-1'], { settlement: { upiId: 'ananya@okbank' } });

    expect(await readAfterRestart(['bookings', 'booking-1'])).toBeUndefined();
  });
});

describe('writes', () => {
  it('makes one write for many responses', async () => {
    await viewHomes(20);

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('writes at once when the app goes to the background', async () => {
    const { queryClient } = await launchApp();
    queryClient.setQueryData(VISITS_KEY, 'visits');

    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readAfterRestart(VISITS_KEY)).toBe('visits');
  });

  it('writes again after a failed write', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    const { queryClient } = await storeQuery(VISITS_KEY, 'visits');

    queryClient.setQueryData(VISITS_KEY, 'newer visits');
    await waitForWrite();

    expect(await readAfterRestart(VISITS_KEY)).toBe('newer visits');
  });
});
