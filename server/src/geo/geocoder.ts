import type { Position } from '@aco/domain/contact-links';
import type { Address } from '@aco/domain/records/customers';

/** `country` is an ISO 3166 two-letter code. */
export type Locality = Omit<Address, 'address'>;

export interface GeocodedPosition extends Position {
  precision: 'town' | 'postcode';
}

export interface Town extends Position {
  name: string;
  population: number;
}

export interface Geocoder {
  /** Returns one result for each of `localities`, in the same order: null where nothing matches. */
  geocode(localities: readonly Locality[]): Promise<(GeocodedPosition | null)[]>;
  /** The towns that label the outline map. */
  listTowns(country: string): Promise<Town[]>;
}
