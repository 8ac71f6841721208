import type { SheetFeedName } from '../import/feeds';
import { foldName } from './sheet-row';

// Headers as ERPs export them, in English and Italian, best guess first. They are compared folded.

const ITEM_CODE =
  'item code, product code, article code, sku, item no, part number, codice articolo, cod articolo, cod art, ' +
  'codice prodotto, internal reference, riferimento interno, default code, product key, rif, ref, product id, item id';
const CUSTOMER_CODE =
  'customer code, customer no, account code, codice cliente, cod cliente, cod cli, customer key, reseller key, ' +
  'customer id, id cliente';
const AGENT_CODE = 'agent code, codice agente, cod agente, salesperson code, sales rep code, employee key, employee id';
const ANY_CODE = 'code, codice, cod, reference, riferimento, external id, id esterno';
const ANY_NAME = 'name, nome, description, descrizione';
const PRICE =
  'net price, prezzo netto, prezzo unitario netto, unit price excl tax, price level unit price ht, sales price, ' +
  'sale price, prezzo di vendita, prezzo vendita, list price, prezzo di listino, prezzo listino, unit price, ' +
  'prezzo unitario, price, prezzo';
const PRICE_LIST =
  'price list code, codice listino, cod listino, price list, listino, listino prezzi, price level, livello dei prezzi';
const WAREHOUSE =
  'warehouse code, codice magazzino, cod magazzino, nome abbreviato del luogo, short name of location, warehouse, magazzino, deposito, location, ubicazione';
const DOCUMENT_NUMBER =
  'document number, document no, invoice number, invoice no, numero documento, num doc, n doc, numero fattura, ' +
  'n fattura, sales order number, number, numero, documento, fattura, order id';
const DOCUMENT_DATE = 'document date, invoice date, data documento, data doc, data fattura, date, data, order date';

const columnSynonyms: Record<string, string> = {
  item_code: `${ITEM_CODE}, item, articolo, ${ANY_CODE}`,
  customer_code: `${CUSTOMER_CODE}, customer, cliente`,
  agent_code: `${AGENT_CODE}, agent, agente, login del rappresentante commerciale, sales representative login`,
  warehouse_code: WAREHOUSE,
  price_list: PRICE_LIST,
  name: ANY_NAME,
  description:
    'long description, descrizione estesa, sales description, descrizione vendite, descrizione, quantity per unit',
  category: 'category name, categoria, product category, categoria prodotto, famiglia, gruppo, group, category id',
  unit: 'unit of measure, uom, unità di misura, um, udm, cod udm, unità',
  base_price: `prezzo base, ${PRICE}, listino 1`,
  price: `prezzo riservato, ${PRICE}`,
  unit_price: PRICE,
  vat_rate: 'aliquota iva, aliquota, tax rate, iva, vat, cod iva',
  active: 'attivo, in vendita, for sale, on sale, can be sold, può essere venduto',
  min_qty: 'minimum quantity, min quantity, quantità minima, qta min, qta minima, da quantità',
  qty_multiple: 'multiple, multiplo',
  pack_name: 'pack, confezione, imballo',
  pack_qty: 'pack quantity, pezzi per confezione, qta confezione',
  barcode: 'ean, ean13, gtin, codice a barre, cod a barre',
  pack_barcode: 'ean confezione, codice a barre confezione',
  vat_number: 'partita iva, p iva, vat id, vat no, tax id, vat',
  tax_code: 'codice fiscale, cod fisc, cf, fiscal code',
  address: 'indirizzo, street, via, address 1, address line 1',
  city: 'città, comune, località, town',
  postcode: 'cap, postal code, zip, zip code, codice postale',
  province: 'provincia, prov, provincia cantone stato, state province, state, region',
  country: 'country code, codice del paese, nazione, paese, country region',
  email: 'mail, email address, posta elettronica, upn',
  phone: 'telefono, tel, telephone, phone number, cellulare, cell, mobile',
  lat: 'latitude, latitudine',
  lng: 'longitude, longitudine, lon',
  payment_terms: 'pagamento, termini di pagamento, condizioni di pagamento',
  discount_class: 'classe sconto, classe di sconto, categoria sconto',
  credit_limit: 'fido, limite di credito, max fattura in sospeso, max for outstanding bill',
  blocked: 'bloccato, on hold',
  commission_rate: 'provvigione, commission',
  yearly_target: 'target, obiettivo, obiettivo annuo, budget',
  role: 'ruolo, contact title, job title, job position, mansione',
  label: 'caratteristica, attribute, attributo',
  value: 'valore',
  valid_from: 'valido dal, dal, data inizio, start date',
  valid_to: 'valido al, valido fino al, al, data fine, end date',
  max_discount_pct: 'max discount, sconto massimo, sconto max',
  discount: 'sconto, sconti, discounts',
  on_hand:
    'quantity on hand, giacenza, qta giacenza, esistenza, quantità in possesso, scorte, units in stock, stock, quantity, quantità, qty, qta',
  backordered: 'impegnato, qta impegnata, committed, reserved quantity',
  incoming: 'in arrivo, qta in arrivo, ordinato, units on order, on order',
  incoming_date: 'data arrivo, arrival date',
  doc_no: DOCUMENT_NUMBER,
  number: `doc no, ${DOCUMENT_NUMBER}`,
  doc_date: DOCUMENT_DATE,
  date: `doc date, ${DOCUMENT_DATE}`,
  due_date: 'scadenza, data scadenza, data di scadenza',
  amount: 'net amount, importo netto, importo, line total, totale riga, sales, total, totale',
  paid: 'pagato, pagata, importo pagato, incassato, amount paid',
  type: 'document type, tipo documento, tipo doc, tipo',
  total: 'totale documento, totale, amount, importo',
  qty: 'quantity, quantità, qta',
  base: 'imponibile',
  rate: 'commission rate, percentuale, aliquota',
  status: 'stato, esito',
  reason: 'motivo',
};

const feedSynonyms: Partial<Record<SheetFeedName, Record<string, string>>> = {
  items: {
    code: `${ITEM_CODE}, ${ANY_CODE}, articolo, id`,
    name: `item name, product name, nome prodotto, product, prodotto, titolo, label, descrizione articolo, ${ANY_NAME}`,
  },
  customers: {
    code: `${CUSTOMER_CODE}, ${ANY_CODE}, id`,
    name: 'customer name, company name, ragione sociale, denominazione, reseller, nome, customer, cliente, company',
  },
  agents: {
    code: `${AGENT_CODE}, ${ANY_CODE}, id`,
    name: 'agent name, salesperson, agent, agente, nominativo, nome, last name',
  },
  contacts: { name: 'contact name, contact, referente, contatto' },
  ship_tos: { code: 'ship to code, codice destinazione, cod destinazione' },
  price_lists: { code: `${PRICE_LIST}, ${ANY_CODE}` },
  warehouses: { code: `${WAREHOUSE}, ${ANY_CODE}` },
  commissions: { amount: 'commission, provvigione, importo provvigione' },
};

const splitNames = (names = '') => names.split(',').map(foldName).filter(Boolean);

export const listSynonyms = (feed: SheetFeedName, column: string): string[] =>
  splitNames(`${column}, ${feedSynonyms[feed]?.[column] ?? columnSynonyms[column] ?? ''}`);

const antonyms: Record<string, string> = {
  active: 'discontinued, obsolete, obsoleto, fuori produzione, archived, archiviato',
};

/** Headers whose yes means no for this column. */
export const listAntonyms = (column: string): string[] => splitNames(antonyms[column]);
