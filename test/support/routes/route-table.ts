import { randomUUID } from 'node:crypto';
import { sampleCustomerDetails } from '../customer-fixtures';
import { DOCUMENT_DAY, staffKinds } from './marked-feeds';
import { appCallerKinds, callerKinds, type CallerKind } from './markers';
import { listAdminRoutes, listPublicOfficeRoutes, ONE_PIXEL_GIF } from './office-routes';
import type { RouteTargets } from './seed-company';
import type { RouteInput } from './route-client';

interface RouteEntry {
  /** A method and a path pattern. */
  route: string;
  /** Every other kind of caller must be refused. */
  admittedKinds: readonly CallerKind[];
  /** A well-formed request. */
  input: RouteInput;
}

const listPublicRoutes = ({ userEmail }: Partial<RouteTargets>): Record<string, RouteInput> => ({
  'GET /health': {},
  'GET /openapi.json': {},
  'GET /map/tiles/:version/:z/:x/:y': { params: { version: 'a1', z: 1, x: 1, y: 0 } },
  'POST /auth/login': { json: { email: userEmail, password: 'wrong password', deviceName: 'Phone' } },
  'POST /auth/refresh': { json: { refreshToken: 'unknown.0.token' } },
  'POST /auth/logout': { json: { refreshToken: 'unknown.0.token' } },
  'POST /auth/request-reset': { json: { email: userEmail } },
  'POST /auth/set-password': { json: { token: 'unknown-token', password: 'another password' } },
});

const orderFields = {
  customerCode: 'C1',
  number: 'A-1',
  date: DOCUMENT_DAY,
  deliveryDate: DOCUMENT_DAY,
  shipToCode: '',
  notes: '',
  signature: 'M0 0L9 9',
  lines: [{ itemCode: 'RESERVED', kind: 'sale', qty: '3', unitPrice: '1.00', discount: '5+2', vatRate: '22' }],
};

const listAppRoutes = (targets: Partial<RouteTargets>): Record<string, RouteInput> => ({
  'POST /pull': { json: { cursor: null, pending: 0 }, headers: { 'app-protocol': 1 } },
  'GET /documents/pdf': { query: { customerCode: 'C1', date: DOCUMENT_DAY, type: 'invoice', number: 'FT-C1' } },
  'GET /files/thumbnails/:hash': { params: { hash: targets.pictureHash } },
  'GET /files/pictures/:hash': { params: { hash: targets.pictureHash } },
  'GET /files/attachments/:hash': { params: { hash: targets.attachmentHash } },
  'POST /auth/change-password': { json: { currentPassword: 'wrong password', newPassword: 'another password' } },
  'POST /orders': {
    json: { id: randomUUID(), ...orderFields },
    headers: { 'first-tried-in': '', 'order-receipt': '' },
  },
  'POST /orders/take-back': { json: { id: targets.orderId, orderEpoch: '' } },
});

const { address, city, postcode, province, country, vatNumber } = sampleCustomerDetails;

const listStaffRoutes = ({ newCustomerId, tourId }: Partial<RouteTargets>): Record<string, RouteInput> => ({
  'GET /map/outline/:countries': { params: { countries: 'SM' } },
  'POST /map/streets': { json: {} },
  'POST /map/area': { json: {} },
  'POST /pins': {
    json: {
      id: randomUUID(),
      customer: newCustomerId,
      lat: 44.5,
      lng: 11.3,
      address: { address, city, postcode, province, country },
      placedAt: `${DOCUMENT_DAY}T10:00:00Z`,
    },
  },
  'POST /tours': {
    json: {
      id: tourId,
      date: DOCUMENT_DAY,
      revision: 2,
      deleted: false,
      stops: [{ customer: 'C1', state: 'skipped', note: '', revision: 2 }],
    },
  },
  'POST /customers/vat-lookup': { json: { vatNumber } },
  'POST /customers': { json: { ...sampleCustomerDetails, id: randomUUID(), replacesId: newCustomerId } },
  'POST /customers/delete': { json: { id: newCustomerId } },
});

const listManagerRoutes = ({ orderId }: Partial<RouteTargets>): Record<string, RouteInput> => ({
  'POST /orders/decide': { json: { id: orderId, decision: 'reject', reason: 'No' } },
});

const EASYFATT_CATALOG = `<EasyfattProducts Mode="incremental"><UpdatedProducts><Product>
  <Code>E1</Code><Description>Valve</Description><NetPrice1>1.50</NetPrice1><ImageFileName>e1.gif</ImageFileName>
</Product></UpdatedProducts></EasyfattProducts>`;

const listErpRoutes = ({ orderId, newCustomerId }: Partial<RouteTargets>): Record<string, RouteInput> => ({
  'GET /erp/easyfatt': { query: { firstdate: '2020-01-01', lastdate: '2100-01-01', firstnum: 0, lastnum: 0 } },
  'POST /erp/easyfatt': { files: [{ name: 'catalog.xml', content: EASYFATT_CATALOG }] },
  'POST /erp/easyfatt/images': { files: [{ name: 'e1.gif', content: ONE_PIXEL_GIF }] },
  'GET /erp/easyfatt/images/finished': {},
  'POST /erp/easyfatt/images/finished': {},
  'GET /erp/waiting': {},
  'POST /erp/acknowledgements': { json: { order_ids: [orderId], customer_ids: [newCustomerId] } },
  'POST /erp/replies': {
    json: {
      orders: [{ order_id: orderId, status: 'rejected', reason: 'No', erp_number: 'SO-1' }],
      customers: [{ customer_id: newCustomerId, status: 'accepted', erp_code: 'C9' }],
    },
  },
  'POST /erp/batches': {
    query: { partial: true, encoding: 'utf-8' },
    files: [
      { name: 'items.csv', content: 'code,name,base_price\nNEW,"New item",1.50\n' },
      { name: 'documents/a.pdf', content: '%PDF-1.4' },
    ],
  },
});

/** Lists every route of the server. Without `targets`, only the routes and their callers are meaningful. */
export function buildRouteTable(targets: Partial<RouteTargets> = {}): RouteEntry[] {
  const groups: [readonly CallerKind[], Record<string, RouteInput>][] = [
    [['anonymous', ...callerKinds], { ...listPublicRoutes(targets), ...listPublicOfficeRoutes(targets) }],
    [appCallerKinds, listAppRoutes(targets)],
    [staffKinds, listStaffRoutes(targets)],
    [['manager'], listManagerRoutes(targets)],
    [['apiKey'], listErpRoutes(targets)],
    [['admin'], listAdminRoutes(targets)],
  ];
  return groups.flatMap(([admittedKinds, inputs]) =>
    Object.entries(inputs).map(([route, input]) => ({ route, admittedKinds, input })),
  );
}

export const getRouteInput = (route: string, targets: RouteTargets): RouteInput =>
  buildRouteTable(targets).find((entry) => entry.route === route).input;
