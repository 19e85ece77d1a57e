import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { MapView } from './MapView';

const mockHandle = {
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  redraw: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createMock =
    testID =>
    ({ ref, ...props }) => {
      useImperativeHandle(ref, () => mockHandle);
      return <View testID={testID} {...props} />;
    };
  return { __esModule: true, default: createMock('map'), Marker: createMock('marker') };
});

const camera = { center: { lat: -17, lng: 179 }, zoom: 6 };
const nativeCamera = { center: { latitude: -17, longitude: 179 }, zoom: 6, heading: 0, pitch: 0 };
const marker = {
  id: 'lemons',
  position: camera.center,
  size: { width: 56, height: 59 },
  accessibilityLabel: 'Lemons',
  zIndex: 1,
  appearanceKey: 'resting',
  renderContent: onImageLoad => <View testID="photo" onLoad={onImageLoad} />,
};

const createMap = ({ scheme = 'light', ...props } = {}) => (
  <ThemeProvider scheme={scheme}>
    <MapView initialCamera={camera} markers={[marker]} {...props} />
  </ThemeProvider>
);
const emitMapEvent = (name, event) => act(async () => screen.getByTestId('map').props[name](event));
const isTracking = () => screen.getByTestId('marker').props.tracksViewChanges;
const finishTracking = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.clearAllMocks();
  // StatusBar keeps an immediate between tests, and clearing a fake one with real timers hangs Node.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });
});

describe('viewport', () => {
  it.each([-177, 183])('wraps an east edge of %i across 180°', async east => {
    mockHandle.getCamera.mockResolvedValue({ center: { latitude: -17, longitude: 181 }, zoom: 6 });
    mockHandle.getMapBoundaries.mockResolvedValue({
      southWest: { latitude: -20, longitude: 175 },
      northEast: { latitude: -14, longitude: east },
    });
    const onViewportChange = jest.fn();
    render(createMap({ onViewportChange }));

    await emitMapEvent('onMapReady');

    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: -17, lng: -179 },
      zoom: 6,
      bounds: { west: 175, south: -20, east: -177, north: -14 },
    });
  });
});

describe('moveCamera', () => {
  const ref = createRef();
  beforeEach(() => {
    render(createMap({ ref }));
  });

  it('animates a ready map', async () => {
    await emitMapEvent('onMapReady');

    ref.current.moveCamera(camera);

    expect(mockHandle.animateCamera).toHaveBeenCalledWith(nativeCamera);
  });

  it('applies a move that was requested before the map was ready', async () => {
    ref.current.moveCamera(camera);

    await emitMapEvent('onMapReady');

    expect(mockHandle.setCamera).toHaveBeenCalledWith(nativeCamera);
  });

  it('does not repeat a finished move when Android rebuilds the map', async () => {
    await emitMapEvent('onMapReady');
    ref.current.moveCamera(camera);
    await emitMapEvent('onRegionChangeComplete');

    await emitMapEvent('onMapReady');

    expect(mockHandle.setCamera).not.toHaveBeenCalled();
  });
});

describe('presses', () => {
  it.each([
    ['press', [[camera.center]]],
    ['marker-press', []],
  ])('reports action %s as map presses %j', async (action, expectedCalls) => {
    const onMapPress = jest.fn();
    render(createMap({ onMapPress }));

    await emitMapEvent('onPress', { nativeEvent: { action, coordinate: nativeCamera.center } });

    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  });

  it('reports the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    render(createMap({ onMarkerPress }));

    fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('lemons');
  });
});

describe('a drawn marker', () => {
  beforeEach(() => {
    render(createMap());
    finishTracking();
    mockHandle.redraw.mockClear();
  });

  it('does not track view changes, even after an equal render', () => {
    screen.rerender(createMap({ markers: [{ ...marker }] }));

    expect(isTracking()).toBe(false);
  });

  it.each([
    ['its photo loads', () => fireEvent(screen.getByTestId('photo'), 'load')],
    ['the theme changes', () => screen.rerender(createMap({ scheme: 'dark' }))],
    [
      'appearanceKey changes',
      () => screen.rerender(createMap({ markers: [{ ...marker, appearanceKey: 'selected' }] })),
    ],
  ])('is redrawn once when %s', (_cause, changeContent) => {
    changeContent();
    finishTracking();

    expect(mockHandle.redraw).toHaveBeenCalledTimes(1);
    expect(isTracking()).toBe(false);
  });
});
