import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fakeMaps } from '../../../dev/maps.fake';
import type { SearchPage } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildListingSummary } from '../../support/records/listings';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';
import { buildSearchPage, stallResponse } from '../../support/responses';

const FLAT = buildListingSummary({ id: 'flat', title: 'Sunlit flat' });
const HOUSE = buildListingSummary({ id: 'house', title: 'Garden house', lat: 12.92, lng: 77.65 });

/** Answers a search for flats at once, and any other search when the returned function is called. */
function delayUnfilteredSearch() {
  let sendResponse: (page: SearchPage) => void;
  const delayedPage = new Promise<SearchPage>((resolve) => (sendResponse = resolve));
  fakeApi.setResponse('get', '/properties', ({ query }) =>
    query.type ? buildSearchPage([FLAT]) : delayedPage
  );
  return (page: SearchPage) => act(async () => sendResponse(page));
}

async function submitSearch(text: string) {
  await pressButton(/^Search: /);
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

async function showMap() {
  await pressButton('Map');
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

function setTwoHomesOnOnePoint() {
  const neighbour = { ...HOUSE, id: 'neighbour', title: 'Corner house', rentPaise: 27_000_00 };
  fakeApi.setResponse('get', '/properties', ({ query }) =>
    buildSearchPage(query.south === '12.92' ? [HOUSE, neighbour] : [FLAT])
  );
  fakeApi.setResponse('get', '/search/clusters', {
    items: [
      {
        center: { lat: 12.92, lng: 77.65 },
        bounds: { south: 12.92, west: 77.65, north: 12.92, east: 77.65 },
        homeCount: 2,
        minRentPaise: 20_000_00,
      },
    ],
    nextCursor: null,
  });
}

beforeEach(() => {
  fakeApi.setResponse('get', '/properties', buildSearchPage([FLAT]));
  fakeApi.setResponse('get', '/search/suggestions', ({ query }) => ({
    filters: query.text ? { bhk: [2], localities: ['HSR Layout, Sector 2'] } : {},
    localities: [{ name: 'Hebbal', homeCount: 7 }],
  }));
});

describe('list', () => {
  it('appends the next page', async () => {
    fakeApi.setResponse('get', '/properties', ({ query }) =>
      query.cursor ? buildSearchPage([HOUSE]) : buildSearchPage([FLAT], 'page-2')
    );

    await renderApp({ path: 'search' });

    expect(await screen.findByText('Garden house')).toBeOnTheScreen();
  });

  it('keeps the old results during a re-query', async () => {
    delayUnfilteredSearch();
    await renderApp({ path: 'search?type=flat' });
    await screen.findByText('Sunlit flat');

    await pressButton('Remove Flat');

    await screen.findByLabelText('Updating results');
    expect(screen.getByText('Sunlit flat')).toBeOnTheScreen();
  });

  it('ignores the response of a search that a newer one replaced', async () => {
    const sendStaleResponse = delayUnfilteredSearch();
    await renderApp({ path: 'search?open=filters' });
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Flat' }));
    await screen.findByRole('button', { name: 'Show 1 home' });

    await sendStaleResponse(buildSearchPage([HOUSE, FLAT]));
    await pressButton('Show 1 home');

    expect(await screen.findByRole('heading', { name: '1 home' })).toBeOnTheScreen();
  });

  it('shows all homes after Reset on an empty result', async () => {
    fakeApi.setResponse('get', '/properties', ({ query }) =>
      buildSearchPage(query.type ? [] : [FLAT])
    );
    await renderApp({ path: 'search?type=house' });
    await screen.findByText('No homes match these filters');

    await pressButton('Reset');

    expect(await screen.findByText('Sunlit flat')).toBeOnTheScreen();
  });

  it('hides the old results when a filter changes offline', async () => {
    await renderApp({ path: 'search?type=flat' });
    await screen.findByText('Sunlit flat');
    goOffline();

    await pressButton('Remove Flat');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('offers the last results in place of a search that is not cached', async () => {
    await renderApp({ path: 'search?type=flat' });
    await screen.findByText('Sunlit flat');
    goOffline();
    await pressButton('Remove Flat');

    await pressButton('Show last results');

    expect(await screen.findByText('Sunlit flat')).toBeOnTheScreen();
  });

  it('queries again in the chosen order', async () => {
    fakeApi.setResponse('get', '/properties', ({ query }) =>
      buildSearchPage(query.sort === 'rent_asc' ? [HOUSE] : [FLAT])
    );
    await renderApp({ path: 'search' });
    await pressButton('Sort: Newest first');

    await userEvent.press(await screen.findByRole('radio', { name: 'Lowest rent' }));

    expect(await screen.findByText('Garden house')).toBeOnTheScreen();
  });

  it('says that distance is from the city centre when the position is unknown', async () => {
    await renderApp({ path: 'search?sort=distance' });

    expect(await screen.findByText('Nearest to the centre of Bengaluru')).toBeOnTheScreen();
  });

  it('ignores an unknown type in a link', async () => {
    await renderApp({ path: 'search?type=castle' });
    await screen.findByText('Sunlit flat');

    expect(await screen.findByRole('button', { name: 'Filters, 0 applied' })).toBeOnTheScreen();
  });
});

describe('filter sheet', () => {
  it('sends the PG filters', async () => {
    await renderApp({ path: 'search?type=pg&open=filters' });

    await userEvent.press(await screen.findByRole('checkbox', { name: 'For women' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Private' }));

    await waitFor(() =>
      expect(fakeApi.getRequests('get', '/properties').at(-1)?.query).toMatchObject({
        pgOccupants: 'women',
        pgBedsPerRoom: '1',
      })
    );
  });

  it('scales the bars of the rent histogram to the highest count', async () => {
    fakeApi.setResponse('get', '/search/rent-histogram', { homeCounts: [0, 4, 8] });

    await renderApp({ path: 'search?open=filters' });

    await waitFor(() => {
      const bars = screen.getAllByTestId('rent-bar', { includeHiddenElements: true });
      expect(bars.map((bar) => bar.props.style.height)).toEqual([3, 26.5, 50]);
    });
  });
});

describe('typed search', () => {
  it('sends a locality that contains a comma as one value', async () => {
    await renderApp({ path: 'search' });

    await submitSearch('2bhk hsr sector 2');

    await waitFor(() =>
      expect(fakeApi.getRequests('get', '/properties').at(-1)?.query.localities).toBe(
        'HSR Layout Sector 2'
      )
    );
  });

  it('turns a suggested locality into a chip', async () => {
    await renderApp({ path: 'search?open=search' });

    await pressButton(/Hebbal/);

    expect(await screen.findByRole('button', { name: 'Remove Hebbal' })).toBeOnTheScreen();
  });

  it('repeats a recent search', async () => {
    await renderApp({ path: 'search' });
    await submitSearch('2bhk hsr sector 2');
    await pressButton('Remove 2 BHK');

    await pressButton(/^Search: /);
    await pressButton(/HSR Layout, Sector 2/);

    expect(await screen.findByRole('button', { name: 'Remove 2 BHK' })).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('loads every home of a pressed marker', async () => {
    setTwoHomesOnOnePoint();
    await renderApp({ path: 'search' });
    await showMap();

    await pressButton('2 homes from ₹20,000');

    expect(await screen.findAllByText(/^(Garden|Corner) house$/)).toHaveLength(2);
  });

  it('shows the rent of the card in view on its marker', async () => {
    setTwoHomesOnOnePoint();
    await renderApp({ path: 'search' });
    await showMap();
    await pressButton('2 homes from ₹20,000');
    await screen.findByText('Corner house');
    const strip = screen.getByTestId('map-cards');

    fireEvent.scroll(strip, {
      nativeEvent: {
        contentOffset: { x: strip.props.snapToInterval, y: 0 },
        contentSize: { width: 2000, height: 128 },
        layoutMeasurement: { width: 390, height: 128 },
      },
    });

    expect(screen.getByRole('button', { name: '2 homes from ₹20,000' })).toHaveTextContent(
      /₹27,000/
    );
  });

  it('marks the List button as busy while the markers load', async () => {
    fakeApi.setResponse('get', '/search/clusters', stallResponse);
    await renderApp({ path: 'search' });

    await showMap();

    expect(await screen.findByRole('button', { name: /^List/, busy: true })).toBeEnabled();
  });

  it('offers a retry when the markers fail to load', async () => {
    fakeApi.setError('get', '/search/clusters', 429, {
      code: 'rate_limited',
      message: 'Too many requests.',
    });
    await renderApp({ path: 'search' });

    await showMap();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it("shows the card's locality in place of a map that has no key", async () => {
    await renderApp({
      path: 'search',
      adapters: { maps: { ...fakeMaps, isConfigured: () => false } },
    });

    await pressButton('Map');

    expect(await screen.findByText('HSR Layout, Sector 2, Bengaluru')).toBeOnTheScreen();
  });
});
