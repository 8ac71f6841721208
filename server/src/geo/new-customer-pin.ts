import type { Address } from '@aco/domain/records/customers';
import type { Context } from '../context';
import type { StoredNewCustomer } from '../customers/find-new-customer';
import { getAddressKey } from './match-keys';

type PinColumns = Pick<StoredNewCustomer, 'lat' | 'lng' | 'pinPrecision' | 'pinPlacedAt'>;

const noPin: PinColumns = { lat: null, lng: null, pinPrecision: '', pinPlacedAt: null };

/** A geocoder failure is logged and leaves the pin empty, so that the customer is saved all the same. */
export async function geocodeNewCustomer({ geocoder, log }: Context, address: Address): Promise<PinColumns> {
  try {
    const [match] = await geocoder.geocode([address]);
    return match ? { ...noPin, lat: match.lat, lng: match.lng, pinPrecision: match.precision } : noPin;
  } catch (error) {
    log.error(error, 'Geocoding a new customer failed');
    return noPin;
  }
}

/** The manual pin of the `replaced` submission, if its correction has the same `address`. */
export function getInheritedPin(replaced: StoredNewCustomer | undefined, address: Address): PinColumns | null {
  if (!replaced?.pinPlacedAt || getAddressKey(replaced) !== getAddressKey(address)) return null;
  const { lat, lng, pinPrecision, pinPlacedAt } = replaced;
  return { lat, lng, pinPrecision, pinPlacedAt };
}
