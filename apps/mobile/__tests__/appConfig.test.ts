import { SAMPLE_SETTINGS } from '../../../test/bundles/exportBundles';
import configure from '../app.config';

function configWith(settings) {
  jest.replaceProperty(process, 'env', { ...SAMPLE_SETTINGS, ...settings });
  return configure({ config: {} });
}

test('the Maps keys and the tile address come from the environment', () => {
  const TILE_URL = 'https://tiles.example/{z}/{x}/{y}.jpg';
  const { plugins, extra } = configWith({
    GOOGLE_MAPS_ANDROID_KEY: 'a',
    GOOGLE_MAPS_IOS_KEY: 'i',
    TILE_URL,
  });
  expect(plugins).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'a', iosGoogleMapsApiKey: 'i' },
  ]);
  expect([extra.tileUrl, configWith({}).extra.tileUrl]).toEqual([TILE_URL, undefined]);
});

test.each(Object.keys(SAMPLE_SETTINGS))('a build without %s fails with its name', (name) => {
  expect(() => configWith({ [name]: '' })).toThrow(`Missing settings: ${name}.`);
});

test.each(['http://tiles.example/{z}/{x}/{y}', 'https://tiles.example/{z}/{x}'])(
  'the tile address %s is refused',
  (TILE_URL) => {
    expect(() => configWith({ TILE_URL })).toThrow('TILE_URL must be');
  }
);
