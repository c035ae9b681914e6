import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { I18nextProvider } from 'react-i18next';
import { SeaMap } from './sea-map';
import { STATUS_COLOURS } from '../../config/theme';
import { i18n } from '../../locales/i18n';
import { DeviceContext } from '../../providers/services';
import { GoogleMap } from '../../services/map/google-map';

jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
  Polyline: 'Polyline',
}));

const PIN = { lat: 22.2476, lng: 113.8548, accuracyM: 8 };
const coordinate = { latitude: 22.25, longitude: 113.86 };
const map = () => screen.UNSAFE_queryByType('MapView');
const chart = () => screen.queryByLabelText('Chart of Hong Kong waters');

function layOut() {
  const layout = { width: 360, height: 400 };
  fireEvent(screen.getByTestId('measured'), 'layout', { nativeEvent: { layout } });
}

function showMap(props = {}, { OnlineMap = GoogleMap, network = {} } = {}) {
  useNetworkState.mockReturnValue(network);
  render(
    <I18nextProvider i18n={i18n}>
      <DeviceContext value={{ OnlineMap }}>
        <SeaMap {...props} />
      </DeviceContext>
    </I18nextProvider>,
  );
  layOut();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the Google map', () => {
  it('opens on Hong Kong, and makes no pin of its middle', () => {
    const onPlace = jest.fn();
    showMap({ onPlace });
    fireEvent(map(), 'regionChangeComplete', map().props.initialRegion, { isGesture: false });
    expect(map().props.initialRegion).toMatchObject({
      latitude: expect.closeTo(22.35, 1),
      longitude: expect.closeTo(114.16, 1),
    });
    expect(screen.UNSAFE_queryByType('Marker')).toBeNull();
    expect(onPlace).not.toHaveBeenCalled();
  });

  it('places the pin by a tap, a tap on a name or a drag, as exactly as the zoom allows', () => {
    const onPlace = jest.fn();
    showMap({ pin: PIN, onPlace });
    fireEvent(map(), 'press', { nativeEvent: { coordinate, position: { x: 9, y: 9 } } });
    fireEvent(map(), 'regionChangeComplete', {
      ...coordinate,
      latitudeDelta: 0.004,
      longitudeDelta: 0.004,
    });
    fireEvent(map(), 'poiClick', { nativeEvent: { coordinate, name: 'Tai O Pier' } });
    fireEvent(screen.UNSAFE_getByType('Marker'), 'dragEnd', { nativeEvent: { coordinate } });
    expect(onPlace.mock.calls.flat()).toEqual(
      [110, 60, 60].map((accuracyM) => ({ lat: 22.25, lng: 113.86, accuracyM })),
    );
  });

  it('leaves the pin alone when Android reports a tap on it as a press', () => {
    const onPlace = jest.fn();
    showMap({ pin: PIN, onPlace });
    fireEvent(map(), 'press', { nativeEvent: { coordinate, action: 'marker-press' } });
    expect(onPlace).not.toHaveBeenCalled();
  });

  it('stays once its tiles have loaded, with the chart a tap away', () => {
    showMap();
    fireEvent(map(), 'mapLoaded', { nativeEvent: {} });
    act(() => jest.advanceTimersByTime(10_000));
    expect(map()).not.toBeNull();
    fireEvent.press(screen.getByRole('radio', { name: 'Chart' }));
    layOut();
    expect(chart()).not.toBeNull();
  });
});

describe('reports on the Google map', () => {
  const markers = [
    { id: 'a', ...PIN, status: 'sighting', group: 'cetacean', label: 'Sighting', urgencyRank: 4 },
    { id: 'b', ...PIN, status: 'injured', group: 'turtle', label: 'Injured', urgencyRank: 0 },
  ];

  it('cluster in the colour of the most urgent', () => {
    showMap({ markers });
    const cluster = screen.getByLabelText('2 reports here. Zoom in. Most urgent: Injured');
    const fills = cluster.findAllByType('View').map(({ props }) => props.style?.backgroundColor);
    expect(fills).toContain(STATUS_COLOURS.injured);
  });

  it('can each be opened once zoomed in', () => {
    const onMarkerPress = jest.fn();
    showMap({ markers, onMarkerPress });
    fireEvent(map(), 'regionChangeComplete', {
      ...coordinate,
      latitudeDelta: 0.004,
      longitudeDelta: 0.004,
    });
    fireEvent.press(screen.getByLabelText('Sighting'));
    expect(onMarkerPress).toHaveBeenCalledWith('a');
  });

  it("show an animal's track", () => {
    showMap({
      tracks: [{ id: 'b', status: 'injured', points: [{ lat: 22.25, lng: 113.86 }, PIN] }],
    });
    expect(screen.UNSAFE_getAllByType('Polyline').at(-1).props).toMatchObject({
      coordinates: [coordinate, { latitude: PIN.lat, longitude: PIN.lng }],
      strokeColor: STATUS_COLOURS.injured,
    });
  });
});

describe('the chart takes over', () => {
  it('when no tiles come in four seconds', () => {
    showMap();
    act(() => jest.advanceTimersByTime(4000));
    layOut();
    expect(chart()).not.toBeNull();
  });

  it.each([
    ['no key', { OnlineMap: null }],
    ['no data', { network: { type: 'NONE', isConnected: false, isInternetReachable: false } }],
  ])('at once with %s', (_, phone) => {
    showMap({}, phone);
    expect(chart()).not.toBeNull();
    expect(map()).toBeNull();
  });
});
