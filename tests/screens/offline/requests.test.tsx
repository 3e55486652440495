import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setDevicePosition } from '../../support/deviceLocation';
import { pressButton, pressTab } from '../../support/interactions';
import { buildCity } from '../../support/records/cities';
import { buildListingSummary } from '../../support/records/listings';
import { buildUser } from '../../support/records/users';
import { buildVisit, buildVisitPage } from '../../support/records/visits';
import { fakeApi, renderApp } from '../../support/renderApp';
import { stallResponse } from '../../support/responses';

describe('Home', () => {
  const SECTION_PATHS = [
    '/collections',
    '/properties',
    '/me/next-steps',
    '/notifications/unread-count',
  ] as const;

  function stallResponses(paths: readonly ((typeof SECTION_PATHS)[number] | '/cities')[]) {
    for (const path of paths) fakeApi.setResponse('get', path, stallResponse);
  }

  function countSectionRequests() {
    return SECTION_PATHS.map((path) => fakeApi.getRequests('get', path).length);
  }

  it('requests every section in the first round trip when the city is known', async () => {
    stallResponses([...SECTION_PATHS, '/cities']);

    await renderApp({ user: buildUser() });

    await waitFor(() => expect(countSectionRequests()).toEqual([1, 1, 1, 1]));
  });

  it('requests every section in the second round trip on a fresh install', async () => {
    await AsyncStorage.clear();
    setDevicePosition(buildCity());
    stallResponses(SECTION_PATHS);

    await renderApp({ user: buildUser() });

    await waitFor(() => expect(countSectionRequests()).toEqual([1, 1, 1, 1]));
  });
});

describe('covered search results', () => {
  function countNextPageRequests() {
    return fakeApi.getRequests('get', '/properties').filter(({ query }) => query.cursor).length;
  }

  async function saveProfile() {
    fakeApi.setResponse('patch', '/me', buildUser());
    await pressButton(/Name and phone/);
    await pressButton('Save');
    await screen.findByText('Your details are saved.');
  }

  beforeEach(async () => {
    fakeApi.setResponse('get', '/properties', ({ query }) => ({
      items: [buildListingSummary(query.cursor ? { id: 'house', title: 'Garden house' } : {})],
      nextCursor: query.cursor ? null : 'page-2',
      totalCount: 2,
      isCountCapped: false,
    }));
    await renderApp({ path: 'search', user: buildUser() });
    await screen.findByText('Garden house');
    await pressTab('Profile');
  });

  it('are not refetched by a write', async () => {
    await saveProfile();
    await pressTab('Visits');
    await waitFor(() => expect(fakeApi.getRequests('get', '/visits')).not.toHaveLength(0));

    expect(fakeApi.getRequests('get', '/properties')).toHaveLength(2);
  });

  it('are refetched when the user returns after a write', async () => {
    await saveProfile();

    await pressTab('Home');

    await waitFor(() => expect(countNextPageRequests()).toBe(2));
  });
});

it('refreshes a private list when the user goes back to it', async () => {
  fakeApi.setResponse('get', '/visits', buildVisitPage(buildVisit()));
  fakeApi.setResponse('get', '/visits/{id}', buildVisit());
  await renderApp({ path: 'visits', user: buildUser() });
  await pressButton(/Sunlit 2 BHK/);
  fakeApi.setResponse('get', '/visits', buildVisitPage(buildVisit({ status: 'scheduled' })));

  await pressButton('Go back');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});
