import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { RouteMap as AndroidRouteMap } from '../map/RouteMap.android';
import { RouteMap as IosRouteMap } from '../map/RouteMap.ios';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
  Marker: 'Marker',
  TransformRequestManager: { addHeader: jest.fn() },
}));

const getProps = type => screen.UNSAFE_getByType(type).props;
let nativeMap;
let props;

function renderMap(RouteMap) {
  render(<RouteMap {...props} />, { createNodeMock: () => nativeMap });
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 256, height: 600 } },
  });
  const { onMapReady, onDidFinishLoadingStyle } = getProps('Map');
  act(onMapReady ?? onDidFinishLoadingStyle);
}

beforeEach(() => {
  nativeMap = {
    easeTo: jest.fn(),
    animateToRegion: jest.fn(),
    animateCamera: jest.fn(),
    coordinateForPoint: jest.fn(),
  };
  const position = { lat: 0, lon: 190 };
  props = {
    tileUrl: 'http://127.0.0.1/{z}/{x}/{y}.png',
    route: [{ lat: 0, lon: 170 }, position],
    markers: [
      {
        id: 'pin',
        position,
        size: 44,
        zIndex: 1,
        content: <View />,
        accessibilityLabel: 'Apia',
      },
    ],
    camera: { type: 'center', center: position, zoom: 2 },
    padding: { top: 0, right: 0, bottom: 88, left: 0 },
    isInteractive: true,
    isOffline: true,
    onMarkerPress: jest.fn(),
    onMapPress: jest.fn(),
    onViewportChange: jest.fn(),
  };
});

describe('react-native-maps', () => {
  beforeEach(() => renderMap(IosRouteMap));

  test('replaces the Apple map with cached tiles', () => {
    expect(getProps('UrlTile')).toMatchObject({
      urlTemplate: props.tileUrl,
      shouldReplaceMapContent: true,
      offlineMode: true,
      tileCachePath: expect.stringContaining('/map-tiles/'),
    });
  });

  test('passes only longitudes within ±180', () => {
    const longitudes = screen
      .UNSAFE_getAllByType('Polyline')
      .flatMap(line =>
        line.props.coordinates.map(({ longitude }) => longitude),
      );
    expect(new Set(longitudes)).toEqual(new Set([170, 180, -180, -170]));
    expect(getProps('Marker').coordinate.longitude).toBe(-170);
  });

  test('shows the first camera without animation', () => {
    expect(nativeMap.animateToRegion.mock.calls).toEqual([
      [expect.objectContaining({ longitude: -170, longitudeDelta: 90 }), 0],
    ]);
  });

  test('keeps the zoom for a camera without one', () => {
    const camera = { type: 'center', center: { lat: 1, lon: 2 } };
    screen.rerender(<IosRouteMap {...props} camera={camera} />);
    expect(nativeMap.animateCamera).toHaveBeenCalledWith({
      center: { latitude: 1, longitude: 2 },
    });
  });

  test('does not move for an unchanged camera', () => {
    screen.rerender(<IosRouteMap {...props} padding={{ ...props.padding }} />);
    expect(nativeMap.animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('reports a viewport across the 180th meridian', async () => {
    nativeMap.coordinateForPoint
      .mockResolvedValueOnce({ latitude: 60, longitude: 145 })
      .mockResolvedValueOnce({ latitude: -60, longitude: -125 });
    await getProps('Map').onRegionChangeComplete();
    expect(props.onViewportChange).toHaveBeenCalledWith({
      bounds: { north: 60, south: -60, west: 145, east: 235 },
      zoom: 2,
    });
  });

  test('does not report a marker press as a map press', () => {
    getProps('Map').onPress({
      nativeEvent: { action: 'marker-press', coordinate: {} },
    });
    expect(props.onMapPress).not.toHaveBeenCalled();
  });
});

describe('MapLibre', () => {
  beforeEach(() => renderMap(AndroidRouteMap));

  test('loads nothing but the tile source', () => {
    expect(
      JSON.stringify(getProps('Map').mapStyle).match(/\w+:\/\/[^"]+/g),
    ).toEqual([props.tileUrl]);
  });

  test('identifies the app to the tile source', () => {
    expect(TransformRequestManager.addHeader).toHaveBeenCalledWith({
      name: 'User-Agent',
      value: 'Roampost',
    });
  });

  test('draws the unwrapped route, longitude first', () => {
    expect(getProps('GeoJSONSource').data.coordinates).toEqual([
      [170, 0],
      [190, 0],
    ]);
  });

  test('converts the camera to the zoom of 512-point tiles', () => {
    expect(nativeMap.easeTo).toHaveBeenCalledWith({
      center: [-170, 0],
      zoom: 1,
      padding: props.padding,
      duration: 0,
    });
  });

  test('converts the viewport to the zoom of 256-point tiles', () => {
    getProps('Map').onRegionDidChange({
      nativeEvent: { bounds: [1, 2, 3, 4], zoom: 5 },
    });
    expect(props.onViewportChange).toHaveBeenCalledWith({
      bounds: { west: 1, south: 2, east: 3, north: 4 },
      zoom: 6,
    });
  });

  test('lets a screen reader activate a marker', () => {
    fireEvent(screen.getByLabelText('Apia'), 'accessibilityAction');
    expect(props.onMarkerPress).toHaveBeenCalledWith('pin');
  });
});
