import { buildXml } from './invoice-fixtures';

export const SUPPLIER_DATA = /Fornitore Riservato|4\.4321/;

export const buildProduct = (fields = {}) => ({
  Code: 'VT-120',
  Description: 'Valvola a sfera',
  Category: 'Valvole',
  'Vat Perc="22"': '22A',
  Um: 'pz',
  NetPrice1: '10',
  NetPrice2: '9.125',
  SupplierName: 'Fornitore Riservato',
  SupplierNetPrice: '4.4321',
  ManageWarehouse: 'true',
  AvailableQty: '6',
  ...fields,
});

export const buildCatalog = (...products) =>
  buildXml({ 'EasyfattProducts Mode="full"': { Products: { Product: products } } });

export const buildCatalogUpdate = (updated, deletedCodes: string[] = []) =>
  buildXml({
    'EasyfattProducts Mode="incremental"': {
      UpdatedProducts: { Product: updated },
      DeletedProducts: { Product: deletedCodes.map((Code) => ({ Code })) },
    },
  });

export const buildRow = (fields = {}) => ({
  Code: 'VT-120',
  Description: 'Valvola a sfera',
  Qty: '10',
  Price: '10',
  Discounts: '20+5.5%',
  'VatCode Perc="22"': '22',
  Total: '75.6',
  ...fields,
});

export const buildDocument = (fields = {}) => ({
  CustomerCode: '0007',
  CustomerName: 'Neri & Figli',
  CustomerCountry: 'Italia',
  DocumentType: 'I',
  Date: '2027-01-05',
  Number: '12',
  Numbering: '/A',
  Total: '92.23',
  Rows: { Row: buildRow() },
  ...fields,
});

export const buildDocuments = (...documents) => buildXml({ EasyfattDocuments: { Documents: { Document: documents } } });
