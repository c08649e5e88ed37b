import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceMapView } from './DeviceMapView';

const mockViewState = { bounds: [19, 50, 20, 51], center: [19.5, 50.5], zoom: 9 };
const mockSetStop = jest.fn(async () => {});
const mockAddSource = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Images: View,
    Layer: View,
    Map: function Map({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ getViewState: async () => mockViewState }));
      return <View {...props} />;
    },
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop }));
      return <View testID="camera" {...props} />;
    },
    GeoJSONSource: function GeoJSONSource({ id, ...props }) {
      useEffect(() => void mockAddSource(id), [id]);
      return <View testID={id} {...props} />;
    },
  };
});

const PROPS = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  overlays: [],
  images: {},
  camera: { center: { lat: 50, lon: 19 }, zoom: 12 },
  cameraDurationMs: 500,
  isInteractive: true,
};

const createOverlay = (sourceId) => ({ sourceId, data: { features: [] }, layers: [] });
const loadStyle = () => fireEvent(screen.getByTestId('map-view'), 'didFinishLoadingStyle');

async function renderLoadedMap(props) {
  await render(<DeviceMapView {...PROPS} {...props} />);
  await loadStyle();
}

beforeEach(() => jest.clearAllMocks());

it('opens at the initial camera without an animation', async () => {
  await renderLoadedMap();
  expect(screen.getByTestId('camera').props.initialViewState).toMatchObject({
    center: [19, 50],
    zoom: 12,
  });
  expect(mockSetStop).not.toHaveBeenCalled();
});

it('defers a camera move until the style has loaded', async () => {
  const camera = { bounds: [14, 49, 24, 55] };
  await render(<DeviceMapView {...PROPS} />);
  await screen.rerender(<DeviceMapView {...PROPS} camera={camera} />);
  expect(mockSetStop).not.toHaveBeenCalled();

  await loadStyle();
  expect(mockSetStop).toHaveBeenCalledWith(expect.objectContaining(camera));
});

it('reports the first viewport and each gesture', async () => {
  const onViewportChange = jest.fn();
  await renderLoadedMap({ onViewportChange });
  const nativeEvent = { ...mockViewState, userInteraction: true };
  await fireEvent(screen.getByTestId('map-view'), 'regionDidChange', { nativeEvent });
  expect(onViewportChange.mock.calls.flat()).toMatchObject([
    { center: { lat: 50.5, lon: 19.5 }, isUserGesture: false },
    { isUserGesture: true },
  ]);
});

it('reports the start of a gesture but not of a camera move', async () => {
  const onGestureStart = jest.fn();
  await renderLoadedMap({ onGestureStart });
  for (const userInteraction of [false, true]) {
    await fireEvent(screen.getByTestId('map-view'), 'regionWillChange', {
      nativeEvent: { userInteraction },
    });
  }
  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

it('adds all overlays again when one is inserted below another', async () => {
  await renderLoadedMap({ overlays: [createOverlay('pins')] });
  await screen.rerender(
    <DeviceMapView {...PROPS} overlays={['line', 'pins'].map(createOverlay)} />,
  );
  expect(mockAddSource.mock.calls.flat()).toEqual(['pins', 'line', 'pins']);
});

it('adds all overlays again after a style change', async () => {
  await renderLoadedMap({ overlays: ['line', 'pins'].map(createOverlay) });
  await loadStyle();
  expect(mockAddSource.mock.calls.flat()).toEqual(['line', 'pins', 'line', 'pins']);
});

it("keeps a press on a feature from reaching the map's handler", async () => {
  const onFeaturePress = jest.fn();
  await renderLoadedMap({ overlays: [{ ...createOverlay('pins'), onFeaturePress }] });
  const event = { nativeEvent: { features: [{ id: 1 }] }, stopPropagation: jest.fn() };
  screen.getByTestId('pins').props.onPress(event);
  expect(onFeaturePress).toHaveBeenCalledWith({ id: 1 });
  expect(event.stopPropagation).toHaveBeenCalled();
});
