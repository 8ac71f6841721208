import { canonical, type Decimal } from '@aco/domain/decimal';
import { lessChain, readChain } from '@aco/domain/discount-chain';
import Big from 'big.js';
import type { DocumentLine } from '../../../documents/document-content';
import { cellMessages } from '../../cells/cell-messages';
import { removeVat } from '../../sales-documents/sales-document';
import { findElement, getText, listChildren, type XmlElement } from '../../xml/xml-element';
import { InvalidValueError, parseDecimal, readOptionalCode, readOptionalDecimal } from '../../xml/xml-values';

interface EasyfattRow {
  line: DocumentLine;
  commissionRate: Decimal | null;
}

function readVatRate(parent: XmlElement, name: string): Big | null {
  const percent = findElement(parent, name)?.attributes.Perc?.trim();
  return percent ? parseDecimal(percent, name) : null;
}

/** Rounds the running total of each rate, so that the lines add up to the document's taxable amount. */
function createVatRemover(): (grossAmount: Big, vatRate: Big) => Big {
  const grossTotalsByRate = new Map<string, Big>();
  return (grossAmount, vatRate) => {
    const previousTotal = grossTotalsByRate.get(vatRate.toFixed()) ?? Big(0);
    const total = previousTotal.plus(grossAmount);
    grossTotalsByRate.set(vatRate.toFixed(), total);
    return removeVat(total, vatRate).round(2).minus(removeVat(previousTotal, vatRate).round(2));
  };
}

/** Returns the document's rows without VAT, followed by its shipping or other charge. */
export function parseRows(document: XmlElement): EasyfattRow[] {
  const includesVat = getText(document, 'PricesIncludeVat') === 'true';
  const removeRoundedVat = createVatRemover();
  const getNetAmount = (amount: Big, vatRate: Big | null) =>
    canonical('money', includesVat && vatRate ? removeRoundedVat(amount, vatRate) : amount);

  function parseRow(row: XmlElement): EasyfattRow {
    const qty = readOptionalDecimal(row, 'Qty');
    const price = readOptionalDecimal(row, 'Price');
    const total = readOptionalDecimal(row, 'Total');
    const vatRate = readVatRate(row, 'VatCode');
    const discounts = getText(row, 'Discounts');
    const parsedChain = readChain(discounts);
    // A row that is given away has a total of zero, which Easyfatt may leave out.
    if (!total && !parsedChain.ok && discounts !== '100%')
      throw new InvalidValueError('Discounts', cellMessages.notAChain(discounts));

    const discount = parsedChain.ok ? parsedChain.chain : '';
    // Without its discount, the price would not explain the amount.
    const listPrice = parsedChain.ok ? price : null;
    const line = {
      itemCode: readOptionalCode(row, 'Code'),
      description: getText(row, 'Description'),
      qty: qty && canonical('qty', qty),
      unit: getText(row, 'Um'),
      unitPrice: listPrice && canonical('price', includesVat && vatRate ? removeVat(listPrice, vatRate) : listPrice),
      discount,
      vatRate: vatRate?.toFixed() ?? null,
      amount: getNetAmount(total ?? lessChain(listPrice ?? '0', discount).times(qty ?? 1), vatRate),
    };
    return { line, commissionRate: readOptionalDecimal(row, 'CommissionPerc')?.toFixed() ?? null };
  }

  const rows = listChildren(findElement(document, 'Rows'), 'Row').map(parseRow);
  const charge = readOptionalDecimal(document, 'CostAmount');
  if (!charge || charge.eq(0)) return rows;

  const vatRate = readVatRate(document, 'CostVatCode');
  const line = {
    itemCode: '',
    description: getText(document, 'CostDescription'),
    qty: null,
    unit: '',
    unitPrice: null,
    discount: '',
    vatRate: vatRate?.toFixed() ?? null,
    amount: getNetAmount(charge, vatRate),
  };
  return [...rows, { line, commissionRate: null }];
}
