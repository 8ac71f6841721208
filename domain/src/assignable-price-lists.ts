import type { Company, Role } from './records/company';

/** The company's setting restricts agents only. An empty `priceList`, which means base prices, is always allowed. */
export const canAssignPriceList = (role: Role, { assignablePriceLists }: Company, priceList: string): boolean =>
  role === 'manager' || !priceList || assignablePriceLists.length === 0 || assignablePriceLists.includes(priceList);
