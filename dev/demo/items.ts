import type { Item, ItemSpec } from '@aco/domain/records/catalog';
import { createBarcode } from './check-digits';
import { createRandom, getCyclic } from './random';
import { productFamilies, type ProductFamily } from './reference-data';

export interface DemoItem extends Item {
  index: number;
  family: ProductFamily;
  brand: string;
  size: string;
}

// 23 of each: the count must be coprime with a family's number of variants times its number of sizes.
const foodBrands = `Valdoro Trecolli Solaria Rivabella Querceto Pratoverde Ortosole Novella Montechiaro Lunaria Granaro
  Fontechiara Etruria Dorella Cortebassa Collefino Campoalto Borgovivo Bontavia Belpoggio Aurelia Arcadia Albarosa`.split(
  /\s+/,
);
const hardwareBrands = `Ferrox Tecnofer Solidal Vulcanfer Utilia Tempra Robusta Protek Officia Normex Mastrofer Levante
  Kardan Italforge Granitex Forgia Edilmax Duramec Cromex Brennero Bullfer Artigia Alpifer`.split(/\s+/);

const sectors = {
  food: {
    brands: foodBrands,
    packName: 'cartone',
    usage: 'Per la ristorazione e il negozio di vicinato. Lotto e scadenza sono indicati su ogni confezione.',
    spec: { label: 'Durata minima', values: ['6 mesi', '12 mesi', '18 mesi'] },
  },
  hardware: {
    brands: hardwareBrands,
    packName: 'scatola',
    usage: 'Per uso professionale, in officina e in cantiere. Confezione pronta per la vendita a scaffale.',
    spec: { label: 'Garanzia', values: ['2 anni', '3 anni', '5 anni'] },
  },
};

/** The item of the documentation's worked examples. It has index 0. */
export const sampleItem = {
  code: 'VT-120',
  name: 'Ferrox Valvola a sfera ottone 1/2"',
  size: '1/2"',
  basePrice: '10.00',
};

const PRICE_ON_REQUEST_INTERVAL = 167;

/** Prices under 0.20 keep four decimals. */
export const formatPrice = (price: number): string => price.toFixed(price < 0.2 ? 4 : 2);

export function createItem(seed: number, index: number): DemoItem {
  const random = createRandom(seed, 'item', index);
  const family = getCyclic(productFamilies, index);
  const { brands, packName, usage } = sectors[family.sector];

  // The index within the family gives each combination of brand, variant and size once in a series.
  const indexInFamily = Math.floor(index / productFamilies.length);
  const sizeIndex = indexInFamily % family.sizes.length;
  const variantIndex = Math.floor(indexInFamily / family.sizes.length);
  const seriesIndex = Math.floor(variantIndex / (family.variants.length * brands.length));

  const size = getCyclic(family.sizes, sizeIndex);
  const brand = getCyclic(brands, indexInFamily);
  const product = `${family.name} ${getCyclic(family.variants, variantIndex)}`;
  const sizeFactor = 1 + sizeIndex * (['kg', 'paia'].includes(family.unit) ? 0.05 : 0.7);
  const isPriceOnRequest = (index + 1) % PRICE_ON_REQUEST_INTERVAL === 0;
  const hasPack = family.packQty > 0;

  return {
    index,
    family,
    brand,
    size,
    code: `${family.prefix}-${120 + indexInFamily}`,
    // With the brand first, a catalog sorted by name mixes the families and their pictures.
    name: `${brand} ${product} ${size}${seriesIndex > 0 ? ` serie ${seriesIndex + 1}` : ''}`,
    description: `${product} della linea ${brand}. ${usage}`,
    category: family.category,
    unit: family.unit,
    basePrice: isPriceOnRequest ? null : formatPrice(family.price * sizeFactor * random.nextFloat(0.9, 1.2)),
    vatRate: family.vatRate,
    active: true,
    minQty: index % 13 === 12 ? String(2 * (family.packQty || 1)) : null,
    // A multiple of 1 lets a pack be split.
    qtyMultiple: hasPack && index % 7 === 6 ? '1' : null,
    packName: hasPack ? packName : '',
    packQty: hasPack ? String(family.packQty) : null,
    barcode: createBarcode('20', index + 1),
    packBarcode: hasPack ? createBarcode('21', index + 1) : '',
    ...(index === 0 && sampleItem),
  };
}

export function createItemSpecs(item: DemoItem): Omit<ItemSpec, 'position'>[] {
  const { spec } = sectors[item.family.sector];
  return [
    { label: 'Marca', value: item.brand },
    { label: 'Formato', value: item.size },
    { label: 'Origine', value: item.index % 9 === 8 ? 'Unione europea' : 'Italia' },
    { label: spec.label, value: getCyclic(spec.values, item.index) },
  ].map((row) => ({ itemCode: item.code, ...row }));
}
