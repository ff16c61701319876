import type { PublicProperty } from '@movematch/domain';
import { render, screen } from '@testing-library/react-native';
import { config } from '@/config';
import '@/i18n';
import { Location } from './HomeSections';

const home = { suburb: 'Cottesloe', state: 'WA', postcode: '6011', lat: -31.99, lng: 115.76 } as PublicProperty;
const drawn = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);

afterEach(() => jest.restoreAllMocks());

test('where a map is available it circles the suburb, with no pin', () => {
  jest.replaceProperty(config, 'canShowMap', true);
  render(<Location property={home} />);
  expect(screen.getByLabelText('Map of Cottesloe')).toBeTruthy();
  expect(drawn('MapCircle')[0]?.props.center).toEqual({ latitude: -31.99, longitude: 115.76 });
  expect(drawn('MapMarker')).toEqual([]);
});

test('without a key no map is mounted, and the card still names the suburb', () => {
  jest.replaceProperty(config, 'canShowMap', false);
  render(<Location property={home} />);
  expect(drawn('MapView')).toEqual([]);
  expect(screen.getByText('Cottesloe WA 6011')).toBeTruthy();
});
