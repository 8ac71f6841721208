const alwaysValid = { validFrom: '', validTo: '' };

export const createSale = (overrides = {}) => ({
  company: { defaultVatRate: '22', maxDiscountPct: '100' },
  customer: { code: 'C1', priceList: 'L1', discountClass: 'K1', vatRate: null },
  role: 'agent' as const,
  today: '2027-03-15',
  ...overrides,
});

export const createTerms = ({ item = {}, reserved = [], tiers = [], discounts = [] } = {}) => ({
  item: {
    code: 'I1',
    category: 'Valves',
    unit: 'pcs',
    basePrice: '10.00',
    vatRate: '22',
    active: true,
    minQty: null,
    qtyMultiple: null,
    packQty: null,
    ...item,
  },
  reserved: reserved.map((row) => ({
    customerCode: 'C1',
    itemCode: 'I1',
    maxDiscountPct: '0',
    ...alwaysValid,
    ...row,
  })),
  tiers: tiers.map((row) => ({ priceList: 'L1', itemCode: 'I1', minQty: '1', ...alwaysValid, ...row })),
  discounts: discounts.map((row) => ({
    customerCode: '',
    discountClass: '',
    itemCode: '',
    category: '',
    ...alwaysValid,
    ...row,
  })),
});

export const createLine = (overrides = {}) => ({
  itemCode: 'I1',
  unit: 'pcs',
  vatRate: '22',
  kind: 'sale' as const,
  qty: '1',
  unitPrice: '10.00',
  discount: '',
  priceOverridden: false,
  discountOverridden: false,
  ...overrides,
});
