import type { Geocoder } from '@aco/server/geo/geocoder';

export const townPositions = {
  Bologna: { lat: 44.49381, lng: 11.33875 },
  Modena: { lat: 44.64783, lng: 10.92539 },
  Parma: { lat: 44.79935, lng: 10.32618 },
  Rimini: { lat: 44.05755, lng: 12.56528 },
  Firenze: { lat: 43.77925, lng: 11.24626 },
};

/** Resolves only `townPositions`, so that a test does not wait for the gazetteer to load. */
export const fakeGeocoder: Geocoder = {
  geocode: async (localities) =>
    localities.map(({ city }) => (city in townPositions ? { ...townPositions[city], precision: 'town' } : null)),
  listTowns: async () =>
    Object.entries(townPositions).map(([name, position]) => ({ name, population: 200_000, ...position })),
};
