import type { LocationService } from '@/services/types';

const DISTRICTS = [
  { name: 'Mapo-gu', latitude: 37.566, longitude: 126.902 },
  { name: 'Jongno-gu', latitude: 37.573, longitude: 126.979 },
  { name: 'Yongsan-gu', latitude: 37.532, longitude: 126.99 },
  { name: 'Seongdong-gu', latitude: 37.563, longitude: 127.037 },
  { name: 'Gangnam-gu', latitude: 37.517, longitude: 127.047 },
  { name: 'Haeundae-gu', latitude: 35.163, longitude: 129.164 },
];

function findNearestDistrict(position: GeolocationCoordinates): string {
  const getDistance = ({ latitude, longitude }: (typeof DISTRICTS)[number]): number =>
    Math.hypot(latitude - position.latitude, longitude - position.longitude);
  return DISTRICTS.reduce((nearest, district) =>
    getDistance(district) < getDistance(nearest) ? district : nearest,
  ).name;
}

/** A browser has no reverse geocoding, so the result is the nearest of `DISTRICTS`. */
export const location: LocationService = {
  findDistrict: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ isDenied: false, district: findNearestDistrict(coords) }),
        (error) =>
          error.code === error.PERMISSION_DENIED ? resolve({ isDenied: true }) : reject(error),
      ),
    ),
};
