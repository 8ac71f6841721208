import type { Contact, Customer, ShipTo } from '@aco/domain/records/customers';
import { createVatNumber } from './check-digits';
import { demoAgents, type DemoAgent } from './company';
import { createRandom, getCyclic, type Random } from './random';
import { towns, type Sector } from './reference-data';

type Trait = 'regular' | 'blocked' | 'overdue' | 'over-limit' | 'vat-exempt' | 'inactive';

/** The credit limit is absent because it depends on the sales history. */
export interface DemoCustomer extends Omit<Customer, 'creditLimit'> {
  index: number;
  agent: DemoAgent;
  sector: Sector;
  trait: Trait;
  /** Days from an invoice to each of its instalments. */
  instalmentDays: number[];
}

/** The customer of the documentation's worked examples, and of the demo's customer account. */
export const SAMPLE_CUSTOMER_CODE = 'C0042';

const hardwareShop = { sector: 'hardware', priceList: 'RIV', discountClass: 'FER' } as const;
const restaurant = { sector: 'food', priceList: 'HORECA', discountClass: 'BAR' } as const;
const grocery = { sector: 'food', priceList: 'RIV', discountClass: '' } as const;
const businessTypes = [
  { label: 'Alimentari', ...grocery },
  { label: 'Trattoria', ...restaurant },
  { label: 'Edilizia', ...hardwareShop },
  { label: 'Supermercato', ...grocery, priceList: 'GROSS', discountClass: 'GDO' },
  { label: 'Caffè', ...restaurant },
  { label: 'Ferramenta', ...hardwareShop },
  { label: 'Gastronomia', ...grocery },
  { label: 'Hotel', ...restaurant },
  { label: 'Termoidraulica', ...hardwareShop },
];

const surnames = `Amadori Bianchi Montanari Neri Gualandi Fabbri Venturi Barbieri Lombardi Moretti Galli Conti Mancini
  Rinaldi Santini Benedetti Pellegrini Marchetti Guidi Bellini Sartori Baldini Righi Mazzoni Cavallini Donati Ferraresi
  Grandi Landi Melandri Nanni Orlandi Pasquali Ravaglia Silvestri Tassinari Valentini Zanetti D'Angelo Bertolini Corsi
  Rossi Poggi Trevisan Vignoli Castellani Fontana`.split(/\s+/);
const firstNames = 'Anna Luca Paola Stefano Chiara Andrea Marta Giorgio Sara Nicolò Federica Matteo'.split(' ');
const streets = ['Via Roma', 'Via Garibaldi', 'Corso Mazzini', 'Via Marconi', 'Viale Europa', "Via dell'Artigianato"];

const paymentTerms = [
  { paymentTerms: 'Bonifico 30 gg', instalmentDays: [30] },
  { paymentTerms: 'Ri.Ba. 60 gg', instalmentDays: [60] },
  { paymentTerms: 'Ri.Ba. 30/60 gg', instalmentDays: [30, 60] },
  { paymentTerms: 'Ri.Ba. 30/60/90 gg', instalmentDays: [30, 60, 90] },
];

// The cycle length is coprime with the number of agents, so every agent has customers with every trait.
const TRAIT_CYCLE_LENGTH = 45;
const traitsByIndex: Record<number, Trait> = {
  3: 'overdue',
  7: 'inactive',
  11: 'over-limit',
  14: 'overdue',
  16: 'vat-exempt',
  19: 'blocked',
  24: 'inactive',
  28: 'overdue',
  35: 'overdue',
  38: 'inactive',
};

const noPosition = { lat: null, lng: null };
const noAddress = { address: 'Ritiro in magazzino', city: '', postcode: '', province: '', ...noPosition };

function createAddress(random: Random, agentCode: string) {
  const { city, postcode, province, lat, lng } = random.pickOne(towns.filter((town) => town.agentCode === agentCode));
  const addJitter = (degrees: number) => Number((degrees + random.nextFloat(-0.01, 0.01)).toFixed(5));
  const address = `${random.pickOne(streets)} ${random.nextInteger(1, 140)}`;
  return { address, city, postcode, province, country: 'IT', lat: addJitter(lat), lng: addJitter(lng) };
}

const createPhone = (random: Random) => `+39 051 000 ${random.nextInteger(1000, 9999)}`;

const toSlug = (text: string) => text.normalize('NFD').replace(/\W/g, '').toLowerCase();

export function createCustomer(seed: number, index: number): DemoCustomer {
  const random = createRandom(seed, 'customer', index);
  const code = `C${String(index + 1).padStart(4, '0')}`;
  // The offset assigns the sample customer to the first agent.
  const agent = getCyclic(demoAgents, index + 3);
  const { label, ...businessType } = getCyclic(businessTypes, index);
  const branchIndex = Math.floor(index / (businessTypes.length * surnames.length));
  const tradeName = `${label} ${getCyclic(surnames, index)}${branchIndex > 0 ? ` ${branchIndex + 1}` : ''}`;
  const trait = traitsByIndex[index % TRAIT_CYCLE_LENGTH] ?? 'regular';
  const vatNumber = createVatNumber(index + 1);

  return {
    index,
    agent,
    trait,
    code,
    name: `${tradeName} ${code === SAMPLE_CUSTOMER_CODE ? 'Srl' : random.pickOne(['Srl', 'Snc', 'Sas', '& Figli'])}`,
    vatNumber,
    taxCode: vatNumber.slice(2),
    ...createAddress(random, agent.code),
    ...(index % 7 === 4 && noPosition),
    ...(index % 49 === 33 && noAddress),
    email: `ordini@${toSlug(tradeName)}.example`,
    phone: createPhone(random),
    agentCode: agent.code,
    ...businessType,
    ...random.pickOne(paymentTerms),
    vatRate: trait === 'vat-exempt' ? '0' : null,
    blocked: trait === 'blocked',
  };
}

export function createContacts(seed: number, customer: DemoCustomer): Contact[] {
  const random = createRandom(seed, 'contacts', customer.index);
  return ['Titolare', 'Acquisti', 'Amministrazione'].slice(0, 1 + (customer.index % 3)).map((role) => {
    const name = `${random.pickOne(firstNames)} ${random.pickOne(surnames)}`;
    const email = customer.email.replace('ordini', toSlug(name));
    return { customerCode: customer.code, name, role, email, phone: createPhone(random) };
  });
}

export function createShipTos(seed: number, customer: DemoCustomer): ShipTo[] {
  if (customer.index % 5 !== 1) return [];
  const random = createRandom(seed, 'ship-tos', customer.index);
  return ['Magazzino', 'Secondo punto vendita'].map((name, index) => ({
    customerCode: customer.code,
    code: `D${index + 1}`,
    name,
    ...createAddress(random, customer.agentCode),
  }));
}
