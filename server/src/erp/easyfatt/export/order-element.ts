import { lineTotal } from '@aco/domain/order-totals';
import type { Customer, NewCustomerDetails, ShipTo } from '@aco/domain/records/customers';
import type { OrderLine } from '@aco/domain/records/orders';
import Big from 'big.js';
import type { StoredCompany } from '../../../companies/tables';
import type { StoredOrder } from '../../../orders/find-order';
import { createElement, type XmlElement } from '../../xml/xml-element';
import { ORDER_ID_ELEMENT, ORDER_TYPE } from '../format';

export interface OrderWithCustomer {
  order: StoredOrder;
  /** Without a `code`, Easyfatt matches the customer by its other details, or creates it. */
  customer: Partial<Customer> & Pick<NewCustomerDetails, 'name'>;
  shipTo: ShipTo | null;
  agentName: string | null;
}

const countryNames = new Intl.DisplayNames('it', { type: 'region' });
const getCountryName = (code = '') => (/^[A-Z]{2}$/.test(code) ? countryNames.of(code) : code);

/** Easyfatt stores an Italian number without its prefix. */
const formatVatNumber = (vatNumber = '') => vatNumber.replace(/^IT\s*/i, '');

/** Leaves out empty values: Easyfatt applies its default for a missing element, and clears the field for an empty one. */
const createElements = (valuesByName: Record<string, string | null | undefined>): XmlElement[] =>
  Object.entries(valuesByName).flatMap(([name, value]) => (value ? [createElement(name, value)] : []));

/** Easyfatt's code for a taxable rate is the rate. An exemption has one code for each law, which its operator chooses. */
function createVatElement(vatRate: string): XmlElement {
  const rate = Big(vatRate).toFixed();
  if (rate === '0') return createElement('VatCode', '', { Perc: rate });
  return createElement('VatCode', rate, { Perc: rate, Class: 'Imponibile', Description: `Imponibile ${rate}%` });
}

/** `Price` and `Discounts` are always written, so that Easyfatt does not apply its own. */
const createRowElement = (line: OrderLine) =>
  createElement('Row', [
    createElement('Code', line.itemCode),
    createElement('Description', line.name),
    createElement('Qty', line.qty),
    createElement('Um', line.unit),
    createElement('Price', line.unitPrice),
    createElement('Discounts', line.discount && `${line.discount}%`),
    createVatElement(line.vatRate),
    createElement('Total', lineTotal(line)),
    createElement('Stock', 'true'),
    createElement('Notes', [line.kind === 'free' && 'Omaggio', line.note].filter(Boolean).join(' - ')),
  ]);

function formatComment({ number, reference, notes, exceptionReason }: StoredOrder): string {
  return [`Ordine ${number}`, reference && `Rif. cliente ${reference}`, notes, exceptionReason]
    .filter(Boolean)
    .join(' - ');
}

export const createOrderElement = ({ order, customer, shipTo, agentName }: OrderWithCustomer): XmlElement =>
  createElement('Document', [
    ...createElements({
      CustomerCode: customer.code,
      CustomerName: customer.name,
      CustomerAddress: customer.address,
      CustomerPostcode: customer.postcode,
      CustomerCity: customer.city,
      CustomerProvince: customer.province,
      CustomerCountry: getCountryName(customer.country),
      CustomerFiscalCode: customer.taxCode,
      CustomerVatCode: formatVatNumber(customer.vatNumber),
      CustomerTel: customer.phone,
      CustomerEmail: customer.email,
      DeliveryName: shipTo ? shipTo.name || customer.name : order.shipToCode,
      DeliveryAddress: shipTo?.address,
      DeliveryPostcode: shipTo?.postcode,
      DeliveryCity: shipTo?.city,
      DeliveryProvince: shipTo?.province,
      DeliveryCountry: getCountryName(shipTo?.country),
      DocumentType: ORDER_TYPE,
      Date: order.date,
      Number: String(order.exportNumber),
      TotalWithoutTax: order.totalNet,
      VatAmount: order.totalVat,
      Total: Big(order.totalNet).plus(order.totalVat).toFixed(2),
      PriceList: customer.priceList,
      PricesIncludeVat: 'false',
      PaymentName: customer.paymentTerms,
      InternalComment: formatComment(order),
      [ORDER_ID_ELEMENT]: order.id,
      ExpectedConclusionDate: order.deliveryDate,
      SalesAgent: agentName,
    }),
    createElement('Rows', order.lines.map(createRowElement)),
  ]);

export const createCompanyElement = (company: StoredCompany): XmlElement =>
  createElement(
    'Company',
    createElements({
      Name: company.name,
      Address: company.address,
      Postcode: company.postcode,
      City: company.city,
      Province: company.province,
      Country: getCountryName(company.country),
      VatCode: formatVatNumber(company.vatNumber),
      Tel: company.phone,
      Email: company.email,
    }),
  );
