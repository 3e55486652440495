import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ComponentProps } from 'react';
import { googleMaps } from '../../adapters/googleMaps';
import { AppMap } from '../../components/map/AppMap';
import { hasMapsKey } from '../../config/buildSettings';
import { AdaptersProvider } from '../../contexts/AdaptersContext';
import { AppearanceProvider } from '../../contexts/AppearanceContext';
import type { MapHandle } from '../../types/map';
import { createTestAdapters } from '../support/testAdapters';

const mockAnimateToRegion = jest.fn();

jest.mock('../../config/buildSettings', () => ({ hasMapsKey: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));

const REGION = { lat: 12.91, lng: 77.64, latDelta: 0.02, lngDelta: 0.01 };
const NATIVE_REGION = {
  latitude: 12.91,
  longitude: 77.64,
  latitudeDelta: 0.02,
  longitudeDelta: 0.01,
};
const PIN = { id: 'home', point: REGION, label: 'Home', content: null };

async function renderMap(props: Partial<ComponentProps<typeof AppMap>> = {}) {
  render(
    <AdaptersProvider value={{ ...createTestAdapters(), maps: googleMaps }}>
      <AppearanceProvider>
        <AppMap initialRegion={REGION} placeholderText="HSR Layout" className="h-44" {...props} />
      </AppearanceProvider>
    </AdaptersProvider>,
    { createNodeMock: () => ({ animateToRegion: mockAnimateToRegion }) }
  );
  await act(async () => undefined);
}

function getNativeMap() {
  return screen.UNSAFE_getByProps({ provider: 'google' });
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(hasMapsKey).mockReturnValue(true);
});

afterEach(() => jest.useRealTimers());

it('does not mount Google Maps without a key', async () => {
  jest.mocked(hasMapsKey).mockReturnValue(false);

  await renderMap();

  expect(screen.UNSAFE_queryByProps({ provider: 'google' })).toBeNull();
});

it('shows the placeholder when no tiles load in 10 seconds', async () => {
  await renderMap();

  advanceTime(10_000);

  expect(screen.getByText('HSR Layout')).toBeOnTheScreen();
});

it('removes the placeholder when tiles load late', async () => {
  await renderMap();
  advanceTime(10_000);

  fireEvent(getNativeMap(), 'mapLoaded');

  expect(screen.queryByText('HSR Layout')).toBeNull();
});

it('reports the region after a gesture', async () => {
  const onRegionChange = jest.fn();
  await renderMap({ onRegionChange });

  fireEvent(getNativeMap(), 'regionChangeComplete', NATIVE_REGION, { isGesture: true });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, true);
});

it('animates to a requested region', async () => {
  const ref = createRef<MapHandle>();
  await renderMap({ ref });

  ref.current?.moveTo(REGION);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 350);
});

it('stops redrawing a marker once it is drawn', async () => {
  await renderMap({ pins: [PIN] });

  advanceTime(500);

  expect(screen.getByLabelText('Home')).toHaveProp('tracksViewChanges', false);
});
