import type { FieldsOf, RecordName } from '@aco/domain/records/all';
import type { Role } from '@aco/domain/records/company';
import { sql, type SQL } from 'drizzle-orm';

/** All that decides what one user receives. When any of it changes, their devices download afresh. */
export interface Viewer {
  companyId: number;
  userId: string;
  role: Role;
  agentCode: string;
  customerCode: string;
  /** A customer user's own price list and discount class. */
  priceList: string;
  discountClass: string;
}

type ForViewer = (viewer: Viewer) => SQL;

/** Which rows a role receives, and what it gets in place of the fields that it may not see. */
interface Share<Field extends PropertyKey = string> {
  rows?: ForViewer;
  masks?: Partial<Record<Field, ForViewer>>;
}

/** `rows` also filters tombstones, so it may read only a record's key and these fields. */
export const scopeFields = ['customerCode', 'agentCode', 'createdBy'];

const all = {};
const none = null;

const ofAgent: ForViewer = (viewer) => sql`agent_code = ${viewer.agentCode}`;
const ofCustomer: ForViewer = (viewer) => sql`customer_code = ${viewer.customerCode}`;
const ofAuthor: ForViewer = (viewer) => sql`created_by = ${viewer.userId}`;
const ofAgentsCustomers: ForViewer = ({ companyId, agentCode }) =>
  sql`customer_code in (select c.code from customers c where c.company_id = ${companyId} and c.agent_code = ${agentCode})`;

const either =
  (first: ForViewer, second: ForViewer): ForViewer =>
  (viewer) =>
    sql`(${first(viewer)} or ${second(viewer)})`;

/** An agent keeps the totals earned on a customer who has moved on, the customer unnamed. */
const ownCustomerOnly: ForViewer = (viewer) =>
  sql`case when ${ofAgentsCustomers(viewer)} then customer_code else '' end`;

/** An agent does not learn the credit status of a customer who has moved on. */
const maskOthersCreditHolds: ForViewer = (viewer) =>
  sql`case when customer_code = '' or ${ofAgentsCustomers(viewer)} then holds else jsonb_path_query_array(
    holds, '$[*] ? (@.code != "customer-blocked" && @.code != "over-credit-limit")') end`;

const everyone = { manager: all, agent: all, customer: all };
const staff = { manager: all, agent: all, customer: none };
const byCustomer = { manager: all, agent: { rows: ofAgentsCustomers }, customer: { rows: ofCustomer } };

const visibility: { [Name in RecordName]: Record<Role, Share<keyof FieldsOf<Name>> | null> } = {
  items: everyone,
  itemSpecs: everyone,
  itemImages: everyone,
  attachments: everyone,
  warehouses: staff,
  stock: staff,
  itemsInStock: { manager: none, agent: none, customer: all },
  priceLists: staff,
  priceListRows: { ...staff, customer: { rows: (viewer) => sql`price_list = ${viewer.priceList}` } },
  customerPrices: { ...byCustomer, customer: { rows: ofCustomer, masks: { maxDiscountPct: () => sql`0` } } },
  discounts: {
    manager: all,
    agent: { rows: either(ofAgentsCustomers, () => sql`customer_code = ''`) },
    customer: {
      rows: either(ofCustomer, (viewer) => sql`(customer_code = '' and discount_class = ${viewer.discountClass})`),
    },
  },
  agents: { ...staff, agent: { rows: (viewer) => sql`code = ${viewer.agentCode}` } },
  customers: {
    manager: all,
    agent: { rows: ofAgent },
    customer: {
      rows: (viewer) => sql`code = ${viewer.customerCode}`,
      masks: { creditLimit: () => sql`null`, blocked: () => sql`false` },
    },
  },
  contacts: byCustomer,
  shipTos: byCustomer,
  pins: { ...byCustomer, customer: none },
  receivables: byCustomer,
  documents: byCustomer,
  salesLines: {
    ...byCustomer,
    agent: { rows: either(ofAgent, ofAgentsCustomers), masks: { customerCode: ownCustomerOnly } },
  },
  commissions: { ...staff, agent: { rows: ofAgent, masks: { customerCode: ownCustomerOnly } } },
  orders: {
    manager: all,
    // An order must stay visible to whoever took it, also when its customer has moved on.
    agent: { rows: either(ofAuthor, ofAgentsCustomers), masks: { holds: maskOthersCreditHolds } },
    customer: { rows: ofCustomer, masks: { holds: () => sql`'[]'::jsonb`, exceptionReason: () => sql`''` } },
  },
  newCustomers: { ...staff, agent: { rows: either(ofAuthor, ofAgent) } },
  tours: { ...staff, agent: { rows: ofAuthor } },
};

/** Null if the role receives nothing of the record. */
export const shareOf = (record: RecordName, role: Role): Share | null => visibility[record][role];
