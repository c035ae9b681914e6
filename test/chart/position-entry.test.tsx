import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PinPicker } from '../../app/src/features/position/pin-picker';
import { TypedPositionSheet } from '../../app/src/features/position/typed-position-sheet';
import { i18n } from '../../app/src/locales/i18n';
import { DeviceContext } from '../../app/src/providers/services';

jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('expo-network', () => ({ useNetworkState: () => ({}) }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DeviceContext value={{ OnlineMap: null }}>{children}</DeviceContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

const pressText = (text) => fireEvent.press(screen.getByText(text));

function layOutMap() {
  const layout = { width: 360, height: 400 };
  fireEvent(screen.getByTestId('measured'), 'layout', { nativeEvent: { layout } });
}

describe('the typed position', () => {
  function renderSheet(text) {
    const onPlace = jest.fn();
    render(<TypedPositionSheet text={text} onPlace={onPlace} />, { wrapper: Providers });
    return onPlace;
  }

  it.each([
    ['22 10.500 114 07.500', 'Use this position', 22.175, 114.125],
    ['22.15300 114.10500', 'Use degrees and minutes', 22.255, 114.175],
    ['22.15300 114.10500', 'Use decimal degrees', 22.153, 114.105],
    ['114.12500, 22.17500', 'Yes, swap them', 22.175, 114.125],
    ['22.17500 14.12500', 'Yes, it is that far away', 22.175, 14.125],
  ])('%s becomes the pin with "%s"', (text, buttonLabel, lat, lng) => {
    const onPlace = renderSheet(text);
    pressText(buttonLabel);
    expect(onPlace.mock.lastCall[0]).toMatchObject({
      lat: expect.closeTo(lat, 7),
      lng: expect.closeTo(lng, 7),
      accuracyM: 10,
      source: 'typed',
    });
  });

  it.each([
    ["22°70.5'N 114°07.5'E", /Minutes must be under 60/],
    ['Bondi', /No place or coordinates found/],
  ])('%s is refused with its cause', (text, message) => {
    const onPlace = renderSheet(text);
    pressText('Use this position');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(onPlace).not.toHaveBeenCalled();
  });
});

describe('the pin picker', () => {
  it('keeps its view and draws no pin when a fix arrives', () => {
    const getDrawing = () => JSON.stringify(screen.toJSON());
    render(<PinPicker start={null} />, { wrapper: Providers });
    layOutMap();
    const drawingBefore = getDrawing();
    screen.rerender(<PinPicker start={{ lat: 22.2476, lng: 113.8548, accuracyM: 8 }} />);
    expect(getDrawing()).toBe(drawingBefore);
  });

  it("takes a place found by name, with that place's radius", () => {
    const onPlace = jest.fn();
    render(<PinPicker start={null} onPlace={onPlace} />, { wrapper: Providers });
    pressText('Find a place');
    fireEvent.changeText(screen.getByLabelText('Place name or coordinates'), 'pui o');
    pressText('Pui O Beach');
    pressText('Use this position');
    expect(onPlace.mock.lastCall[0]).toMatchObject({
      lat: 22.2397,
      lng: 113.9764,
      accuracyM: 550,
      source: 'place',
      estimated: true,
    });
  });
});
