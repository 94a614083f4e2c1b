import { location } from '@/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const { requestForegroundPermissionsAsync, getCurrentPositionAsync, reverseGeocodeAsync } =
  jest.requireMock('expo-location');

beforeEach(() => {
  jest.clearAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 37.55, longitude: 126.92 } });
});

test('a denied permission is reported without reading the position', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.findDistrict()).toEqual({ isDenied: true });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  [{ district: 'Mapo-gu', subregion: 'Seoul', city: 'Seoul' }, 'Mapo-gu'],
  [{ district: null, subregion: 'Gapyeong-gun', city: null }, 'Gapyeong-gun'],
  [{ district: null, subregion: null, city: 'Sejong' }, 'Sejong'],
])('the district is the smallest named area of %j', async (address, district) => {
  reverseGeocodeAsync.mockResolvedValue([address]);

  expect(await location.findDistrict()).toEqual({ isDenied: false, district });
});

test('a position without an address rejects', async () => {
  reverseGeocodeAsync.mockResolvedValue([]);

  await expect(location.findDistrict()).rejects.toThrow('no district');
});
