import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';

import type { LocationService } from './types';

export const location: LocationService = {
  async findDistrict() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { isDenied: true };
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    const [address] = await reverseGeocodeAsync(coords);
    const district = address?.district ?? address?.subregion ?? address?.city;
    if (!district) throw new Error('Reverse geocoding returned no district, subregion or city');
    return { isDenied: false, district };
  },
};
