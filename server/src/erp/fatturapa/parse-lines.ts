import { canonical } from '@aco/domain/decimal';
import { readChain } from '@aco/domain/discount-chain';
import type Big from 'big.js';
import type { DocumentContent, DocumentLine, VatSummaryLine } from '../../documents/document-content';
import { removeVat } from '../sales-documents/sales-document';
import { findElement, getText, listChildren, type XmlElement } from '../xml/xml-element';
import { readDecimal, readOptionalCode, readOptionalDecimal } from '../xml/xml-values';
import type { ItemMatcher } from './item-matcher';

type Lines = Pick<DocumentContent, 'lines' | 'vatSummary'>;

/** `Importo` is for each unit, and counts only where `Percentuale` is absent. */
function applyAdjustment(price: Big, adjustment: XmlElement): Big {
  const percent = readOptionalDecimal(adjustment, 'Percentuale');
  const change = percent?.abs().times(price).div(100) ?? readOptionalDecimal(adjustment, 'Importo')?.abs() ?? 0;
  return getText(adjustment, 'Tipo') === 'MG' ? price.plus(change) : price.minus(change);
}

/** Percentage discounts become a chain. A chain cannot express the other adjustments, so they are applied to the price. */
function parsePrice(line: XmlElement): Pick<DocumentLine, 'unitPrice' | 'discount'> {
  const price = readOptionalDecimal(line, 'PrezzoUnitario');
  if (!price) return { unitPrice: null, discount: '' };
  const adjustments = listChildren(line, 'ScontoMaggiorazione');
  const steps = adjustments.map(
    (adjustment) =>
      getText(adjustment, 'Tipo') === 'SC' && readOptionalDecimal(adjustment, 'Percentuale')?.abs().toFixed(),
  );
  const parsed = steps.every(Boolean) ? readChain(steps.filter((step) => step !== '0').join('+')) : null;
  if (parsed?.ok) return { unitPrice: canonical('price', price), discount: parsed.chain };
  return { unitPrice: canonical('price', adjustments.reduce(applyAdjustment, price)), discount: '' };
}

function parseLine(line: XmlElement, matchItem: ItemMatcher): DocumentLine {
  const qty = readOptionalDecimal(line, 'Quantita');
  const itemCodes = listChildren(line, 'CodiceArticolo').map((code) => ({
    type: getText(code, 'CodiceTipo'),
    value: readOptionalCode(code, 'CodiceValore'),
  }));
  const { unitPrice, discount } = parsePrice(line);
  return {
    itemCode: matchItem(itemCodes),
    description: getText(line, 'Descrizione'),
    qty: qty && canonical('qty', qty),
    unit: getText(line, 'UnitaMisura'),
    unitPrice,
    discount,
    vatRate: readOptionalDecimal(line, 'AliquotaIVA')?.toFixed() ?? null,
    amount: canonical('money', readDecimal(line, 'PrezzoTotale')),
  };
}

const parseSummaryLine = (summary: XmlElement): VatSummaryLine => ({
  vatRate: readOptionalDecimal(summary, 'AliquotaIVA')?.toFixed() ?? null,
  net: canonical('money', readDecimal(summary, 'ImponibileImporto')),
  vat: canonical('money', readDecimal(summary, 'Imposta')),
});

export function parseOrdinaryLines(body: XmlElement, matchItem: ItemMatcher): Lines {
  const goods = findElement(body, 'DatiBeniServizi');
  return {
    lines: listChildren(goods, 'DettaglioLinee').map((line) => parseLine(line, matchItem)),
    vatSummary: listChildren(goods, 'DatiRiepilogo').map(parseSummaryLine),
  };
}

/** In a simplified invoice, `Importo` includes VAT, which is given as an amount or as a rate. */
export function parseSimplifiedLines(body: XmlElement): Lines {
  const result: Lines = { lines: [], vatSummary: [] };
  for (const line of listChildren(body, 'DatiBeniServizi')) {
    const gross = readDecimal(line, 'Importo');
    const rate = readOptionalDecimal(findElement(line, 'DatiIVA'), 'Aliquota');
    const vat = readOptionalDecimal(findElement(line, 'DatiIVA'), 'Imposta');
    const net = canonical('money', rate && !vat ? removeVat(gross, rate) : gross.minus(vat ?? 0));
    const vatRate = rate?.toFixed() ?? null;
    const description = getText(line, 'Descrizione');
    result.lines.push({
      itemCode: '',
      description,
      qty: null,
      unit: '',
      unitPrice: null,
      discount: '',
      vatRate,
      amount: net,
    });
    result.vatSummary.push({ vatRate, net, vat: canonical('money', gross.minus(net)) });
  }
  return result;
}
