import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Marker, Polygon, UrlTile } from 'react-native-maps';

import { ring } from '../../../../../test/support/farm';
import { GoogleMapView } from '../GoogleMapView';
import { SystemDateInput } from '../SystemDateInput';

describe('the map', () => {
  const coordinate = { latitude: 42.5, longitude: -8.5 };
  const point = { lat: 42.5, lng: -8.5 };
  const region = { ...coordinate, latitudeDelta: 1, longitudeDelta: 1 };
  const bounds = [-9, 42, -8, 43];
  const tiles = { template: 'file:///tiles/{z}_{x}_{y}', maxZoom: 18, revision: 0 };

  let props;
  const native = (type) => screen.UNSAFE_getByType(type);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    props = {
      camera: createRef(),
      initialBounds: bounds,
      polygons: [
        {
          key: 'p',
          rings: [ring(0, 0, 9, 9), ring(1, 1, 2, 2)],
          stroke: 'red',
          strokeWidth: 1,
          fill: 'blue',
        },
      ],
      markers: [
        {
          key: 'm',
          point,
          label: 'Borrador',
          face: <Text>1</Text>,
          anchor: 'bottom',
          onPress: jest.fn(),
        },
      ],
      tiles,
      onViewChange: jest.fn(),
      onPress: jest.fn(),
    };
    render(<GoogleMapView {...props} />);
    act(() => screen.root.props.onMapReady());
  });

  test("is Google's, opens on the holding, and offers no directions", () => {
    expect(native(MapView).props).toMatchObject({
      provider: 'google',
      initialRegion: region,
      toolbarEnabled: false,
    });
  });

  test('draws holes and fixed markers, and leaves presses on shapes to the map', () => {
    const { coordinates, holes, tappable } = native(Polygon).props;
    expect([coordinates[0], holes.length, tappable]).toEqual([
      { latitude: 42.5035, longitude: -8.7755 },
      1,
      false,
    ]);
    expect(native(Marker).props).toMatchObject({
      coordinate,
      tracksViewChanges: false,
      anchor: { x: 0.5, y: 1 },
    });
  });

  test("reports views and presses, and a marker's press only to the marker", () => {
    const map = native(MapView).props;
    map.onRegionChangeComplete(region);
    map.onPress({ nativeEvent: { coordinate } });
    map.onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
    native(Marker).props.onPress();

    expect(props.onViewChange.mock.calls).toEqual([[bounds]]);
    expect(props.onPress.mock.calls).toEqual([[point]]);
    expect(props.markers[0].onPress).toHaveBeenCalledTimes(1);
  });

  test('moves its camera', () => {
    const animate = jest.spyOn(native(MapView).instance, 'animateToRegion').mockImplementation();
    props.camera.current.show(bounds);
    expect(animate).toHaveBeenCalledWith(region);
  });

  test('shows stored tiles from files, on a new layer when they change', () => {
    const { instance, props: layer } = native(UrlTile);
    screen.rerender(<GoogleMapView {...props} tiles={{ ...tiles, revision: 1 }} />);
    expect(layer.urlTemplate).toBe(tiles.template);
    expect(native(UrlTile).instance === instance).toBe(false);
  });
});

describe('the date picker', () => {
  const lateEvening = new Date(2026, 5, 20, 23, 59);

  function open(system) {
    jest.replaceProperty(Platform, 'OS', system);
    const onChange = jest.fn();
    render(
      <SystemDateInput
        label="Data"
        value="2026-06-15"
        onChange={onChange}
        language="gl"
        appearance={{}}
        buttons={{ confirm: 'Aceptar' }}
      />
    );
    fireEvent.press(screen.getByRole('button', { name: 'Data' }));
    return onChange;
  }

  test('on iOS unfolds in Galician at noon, and gives back the local day', () => {
    const onChange = open('ios');
    const { props } = screen.UNSAFE_getByType(DateTimePicker);
    act(() => props.onValueChange({}, lateEvening));

    expect(props).toMatchObject({ value: new Date(2026, 5, 15, 12), locale: 'gl-ES' });
    expect(onChange).toHaveBeenCalledWith('2026-06-20');
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });

  test('on Android opens the dialog', () => {
    const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const onChange = open('android');
    dialog.mock.lastCall[0].onValueChange({}, lateEvening);
    expect(dialog.mock.lastCall[0].positiveButton).toEqual({ label: 'Aceptar' });
    expect(onChange).toHaveBeenCalledWith('2026-06-20');
  });
});
