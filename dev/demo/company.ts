import { createVatNumber } from './check-digits';

export const demoCompany = {
  code: 'demo',
  name: 'Ingrosso Due Torri Srl',
  vatNumber: createVatNumber(0),
  address: 'Via dei Fornaciai 18',
  city: 'Bologna',
  postcode: '40129',
  province: 'BO',
  country: 'IT',
  email: 'ordini@duetorri.example',
  phone: '+39 051 000 0100',
  currency: 'EUR',
  timeZone: 'Europe/Rome',
  defaultVatRate: '22',
  maxDiscountPct: '100',
};

/** `targetRatio` is the yearly target divided by the agent's average yearly turnover. */
export const demoAgents = [
  { code: 'A1', name: 'Giulia Ferri', commissionRate: '5', targetRatio: 0.9 },
  { code: 'A2', name: 'Marco Casadei', commissionRate: '4.5', targetRatio: 1.05 },
  { code: 'A3', name: 'Elena Innocenti', commissionRate: '5', targetRatio: 1 },
  { code: 'A4', name: 'Davide Zanella', commissionRate: '6', targetRatio: 1.25 },
];
export type DemoAgent = (typeof demoAgents)[number];

export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="12" fill="#9C3D22"/>
  <path d="M35 51V18h-1v-5h2V9h4v4h2v5h-1l1 33zM22 51l-3-24 8-1 3 25zM13 53h38v3H13z" fill="#FFF6E8"/>
</svg>`;
