import type { RouteTargets } from './seed-company';
import type { RouteInput } from './route-client';

export const listPublicOfficeRoutes = ({ userEmail }: Partial<RouteTargets>): Record<string, RouteInput> => ({
  'GET /office/assets/office.css': {},
  'GET /office/assets/office.js': {},
  'GET /office/assets/icon.svg': {},
  'GET /office/assets/inter-400.woff2': {},
  'GET /office/assets/inter-600.woff2': {},
  'GET /office/sign-in': { query: { next: '/office/orders' }, headers: { 'accept-language': 'en' } },
  'GET /office/forgot-password': {},
  'GET /office/set-password': { query: { token: 'unknown-token' } },
  'POST /office/sign-in': { form: { email: userEmail, password: 'wrong password', next: '/office' } },
  'POST /office/forgot-password': { form: { email: userEmail } },
  'POST /office/set-password': { form: { token: 'unknown-token', password: 'another password' } },
  'POST /office/language': { form: { language: 'it', next: '/office' } },
  'POST /office/sign-out': {},
});

const listQuery = { page: 1, search: '' };

const companyForm = {
  name: 'Renamed Srl',
  vatNumber: '',
  address: '',
  postcode: '',
  city: '',
  province: '',
  country: 'IT',
  email: '',
  phone: '',
  currency: 'EUR',
  timeZone: 'Europe/Rome',
  defaultVatRate: '22',
  maxDiscountPct: '50',
  exportFormat: 'json',
  assignablePriceLists: 'L1',
};

const mappingForm = {
  action: 'save',
  encoding: 'utf-8',
  shownSource: 'utf-8:',
  'feed.0': 'warehouses',
  'shownFeed.0': 'warehouses',
  'column.0.code': '+code',
  'value.0.name': 'Depot',
};

export const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

export function listAdminRoutes(targets: Partial<RouteTargets>): Record<string, RouteInput> {
  const order = { params: { id: targets.orderId } };
  const customer = { params: { id: targets.newCustomerId } };
  const account = { params: { id: targets.userId } };
  const device = { params: { id: targets.userId, deviceId: targets.deviceId } };
  const run = { params: { id: targets.heldRunId } };
  const upload = { params: { id: targets.uploadId } };
  const uploadedFile = { params: { id: targets.uploadId, fileIndex: 0 } };
  const accountForm = { name: 'Renamed', role: 'agent', agentCode: 'A1', customerCode: '', language: 'en' };
  return {
    'GET /office': {},
    'GET /office/*': { params: { '*': 'unknown' } },
    'GET /office/activity': { query: listQuery },
    'POST /office/run-now': {},

    'GET /office/orders': { query: { ...listQuery, filter: 'all' } },
    'GET /office/orders/:id': order,
    'POST /office/orders/:id/approve': order,
    'POST /office/orders/:id/answer': { ...order, form: { status: 'rejected', reason: 'No', wasExported: false } },

    'GET /office/customers': { query: { ...listQuery, filter: 'all' } },
    'GET /office/customer-suggestions': { query: { search: 'C' } },
    'GET /office/customers/:id': customer,
    'POST /office/customers/:id': { ...customer, form: { status: 'accepted', erpCode: 'C9', repeatedErpCode: 'C9' } },

    'GET /office/accounts': { query: listQuery },
    'GET /office/accounts/new': {},
    'GET /office/accounts/:id': account,
    'GET /office/accounts/:id/disable': account,
    'GET /office/accounts/:id/devices/:deviceId/revoke': device,
    'POST /office/accounts/new': { form: { ...accountForm, email: `${crypto.randomUUID()}@new.example` } },
    'POST /office/accounts/:id': { ...account, form: { ...accountForm, email: targets.userEmail } },
    'POST /office/accounts/:id/link': account,
    'POST /office/accounts/:id/disable': account,
    'POST /office/accounts/:id/enable': account,
    'POST /office/accounts/:id/devices/:deviceId/revoke': device,

    'GET /office/company': {},
    'GET /office/company/logo': {},
    'POST /office/company': { form: companyForm },
    'POST /office/company/logo': { files: [{ name: 'logo.gif', content: ONE_PIXEL_GIF }] },
    'POST /office/company/remove-logo': {},

    'GET /office/imports': {},
    'GET /office/imports/feeds': {},
    'GET /office/imports/templates/:feed': { params: { feed: 'items' } },
    'GET /office/imports/mappings': { query: { key: 'warehouses' } },
    'GET /office/imports/runs': { query: listQuery },
    'GET /office/imports/runs/:id': run,
    'GET /office/imports/jobs/:id': { params: { id: targets.jobId } },
    'GET /office/imports/uploads/:id': upload,
    'GET /office/imports/uploads/:id/files/:fileIndex': uploadedFile,
    'POST /office/imports/uploads': { files: [{ name: 'list.csv', content: 'Sigla;Nome\nA;"Ancora"\n' }] },
    'POST /office/imports/uploads/:id/files/:fileIndex': { ...uploadedFile, form: mappingForm },
    'POST /office/imports/uploads/:id/publish': upload,
    'POST /office/imports/uploads/:id/discard': upload,
    'POST /office/imports/runs/:id/discard': run,
    'POST /office/imports/runs/:id/publish': run,
    'POST /office/imports/mappings/delete': { form: { key: 'warehouses', withdrawRows: 'on' } },

    'GET /office/connections': {},
    'POST /office/connections/export-channel': { form: { channel: 'http' } },
    'POST /office/connections/keys': { form: { name: 'Second ERP' } },
    'POST /office/connections/keys/:id/revoke': { params: { id: targets.apiKeyId } },
    'GET /office/connections/unconfirmed': {},
    'POST /office/connections/unconfirmed/:id': { ...order, form: { decision: 'confirmed' } },

    'GET /office/connections/fatturapa': {},
    'GET /office/connections/easyfatt': {},
    'POST /office/connections/easyfatt/password': { form: { useForExport: '' } },
    'POST /office/connections/easyfatt': { form: { names: [...'123456789'] } },

    'GET /office/connections/tryton': {},
    // Two invalid fields, so that no mutation of a single field makes the server open a connection.
    'POST /office/connections/tryton': { form: { url: '', database: 'erp', username: 'sync', password: '' } },
    'POST /office/connections/tryton/check': {},
    'POST /office/connections/tryton/disconnect': {},
  };
}
