import { encodePolyline } from '@goodspoke/core';
import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createMapView } from '../../src/native/map/createMapView';

const buildCoordinate = (lat) => ({ lat, lon: -1.3 });
const buildPolyline = (...latitudes) => encodePolyline(latitudes.map(buildCoordinate));
const getProps = (testId) => screen.getByTestId(testId).props;

const SCENE = {
  trailPolylines: [buildPolyline(50.6, 50.8)],
  pathPolylines: [buildPolyline(50.7, 50.71)],
  activePolyline: '',
  position: null,
  insets: { top: 80, bottom: 240 },
  colors: { background: 'white', trail: 'grey', path: 'teal', position: 'orange' },
  isDark: false,
  fallback: <View testID="fallback" />,
};

async function renderMap(accessToken = 'pk.test') {
  const mapbox = {
    setAccessToken: jest.fn(async (token) => token),
    setTelemetryEnabled: jest.fn(),
    MapView: jest.fn((props) => <View testID="map" {...props} />),
    Camera: (props) => <View testID="camera" {...props} />,
    ShapeSource: jest.fn((props) => <View testID={props.id} {...props} />),
    LineLayer: () => null,
    CircleLayer: () => null,
  };
  const clock = new FakeClock(0);
  const MapView = createMapView(mapbox, accessToken, clock);
  render(<MapView {...SCENE} />);
  await act(() => Promise.resolve());
  return {
    mapbox,
    clock,
    updateScene: (scene) => screen.rerender(<MapView {...SCENE} {...scene} />),
  };
}

test('renders fallback and never calls Mapbox without a token', async () => {
  const { mapbox } = await renderMap('');
  expect(screen.getByTestId('fallback')).toBeOnTheScreen();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(mapbox.MapView).not.toHaveBeenCalled();
});

test('sets the token, then disables telemetry, then mounts the map', async () => {
  const { setAccessToken, setTelemetryEnabled, MapView } = (await renderMap()).mapbox;
  const callOrder = [setAccessToken, setTelemetryEnabled, MapView].map(
    ({ mock }) => mock.invocationCallOrder[0],
  );
  expect(callOrder).toEqual([...callOrder].sort((left, right) => left - right));
  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('renders fallback until the style of the current theme has loaded', async () => {
  const { updateScene } = await renderMap();
  expect(screen.getByTestId('fallback')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
  expect(screen.queryByTestId('fallback')).toBeNull();
  updateScene({ isDark: true });
  expect(screen.getByTestId('fallback')).toBeOnTheScreen();
});

test('positions the attribution and the logo above insets.bottom', async () => {
  await renderMap();
  expect(getProps('map')).toMatchObject({
    attributionPosition: { bottom: 248 },
    logoPosition: { bottom: 248 },
  });
});

test('fits the path, or the trail when the path is empty', async () => {
  const { updateScene } = await renderMap();
  expect(getProps('camera').bounds.ne).toEqual([expect.closeTo(-1.3), expect.closeTo(50.71)]);
  updateScene({ pathPolylines: [''] });
  expect(getProps('camera').bounds.ne[1]).toBeCloseTo(50.8);
});

test('a fix renders only the active path and the position', async () => {
  const { mapbox, updateScene } = await renderMap();
  mapbox.ShapeSource.mockClear();
  updateScene({
    colors: { ...SCENE.colors },
    activePolyline: buildPolyline(50.71, 50.72),
    position: buildCoordinate(50.72),
  });
  expect(
    mapbox.ShapeSource.mock.calls.map(([{ id, shape }]) => [id, shape.coordinates.flat(2)]),
  ).toEqual([
    ['scene-active-path', [-1.3, 50.71, -1.3, 50.72]],
    ['scene-position', [-1.3, 50.72]],
  ]);
});

test('follows position, except for 15 s after a touch', async () => {
  const { clock, updateScene } = await renderMap();
  updateScene({ position: buildCoordinate(50.72) });
  fireEvent(screen.getByTestId('map'), 'touchStart');
  updateScene({ position: buildCoordinate(50.73) });
  expect(getProps('camera').centerCoordinate).toEqual([-1.3, 50.72]);
  act(() => clock.advanceTime(15_000));
  expect(getProps('camera').centerCoordinate).toEqual([-1.3, 50.73]);
});
