import { demoAgents } from './company';
import { SAMPLE_CUSTOMER_CODE } from './customers';

const password = 'demo-password';

export const demoAccounts = [
  { role: 'admin', name: 'Paola Venturi', email: 'admin@demo.example', password },
  { role: 'manager', name: 'Roberto Landi', email: 'manager@demo.example', password },
  ...demoAgents.map(({ code, name }, index) => {
    const email = `agent${index === 0 ? '' : index + 1}@demo.example`;
    return { role: 'agent', name, email, password, agentCode: code } as const;
  }),
  {
    role: 'customer',
    name: 'Carlo Rossi',
    email: 'customer@demo.example',
    password,
    customerCode: SAMPLE_CUSTOMER_CODE,
  },
] as const;
