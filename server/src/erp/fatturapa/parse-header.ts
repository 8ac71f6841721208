import { normalizeVatNumber } from '@aco/domain/vat-number';
import type { StoredCompany } from '../../companies/tables';
import { BrokenFileError } from '../import/problems';
import type { Buyer } from '../sales-documents/sales-document';
import { findElement, getText, type XmlElement } from '../xml/xml-element';
import { messages } from './messages';

/** What the exchange system prescribes for a foreign customer who has no number. */
const isPlaceholder = (identifier: string) => /^(OO)?(0*|9*)$/.test(identifier);

/** The ordinary format keeps the identifiers in `DatiAnagrafici`, and the simplified one in two other places. */
function parseIdentifiers(party: XmlElement | undefined): Pick<Buyer, 'vatNumber' | 'taxCode'> {
  const identifiers = findElement(party, 'DatiAnagrafici') ?? findElement(party, 'IdentificativiFiscali') ?? party;
  const country = getText(identifiers, 'IdFiscaleIVA', 'IdPaese').toUpperCase() || 'IT';
  const number = getText(identifiers, 'IdFiscaleIVA', 'IdCodice');
  const taxCode = getText(identifiers, 'CodiceFiscale').toUpperCase();
  return {
    vatNumber: isPlaceholder(number) ? '' : normalizeVatNumber(number, country),
    taxCode: isPlaceholder(taxCode) ? '' : taxCode,
  };
}

function checkSeller(file: string, header: XmlElement, company: StoredCompany): void {
  const companyVatNumber = normalizeVatNumber(company.vatNumber, company.country);
  if (!companyVatNumber) throw new BrokenFileError(file, messages.companyWithoutVatNumber);
  const seller = parseIdentifiers(findElement(header, 'CedentePrestatore'));
  // A member of a VAT group invoices with the group's number, and with its own as the tax code.
  if (seller.vatNumber === companyVatNumber || `IT${seller.taxCode}` === companyVatNumber) return;
  throw new BrokenFileError(file, messages.otherSeller(seller.vatNumber, companyVatNumber));
}

/** Returns the buyer in `FatturaElettronicaHeader`. Throws a `BrokenFileError` unless the seller is `company`. */
export function parseHeader(file: string, header: XmlElement, company: StoredCompany): Buyer {
  checkSeller(file, header, company);
  const party = findElement(header, 'CessionarioCommittente');
  const simplifiedDetails = findElement(party, 'AltriDatiIdentificativi');
  const names = findElement(party, 'DatiAnagrafici', 'Anagrafica') ?? simplifiedDetails;
  const address = findElement(simplifiedDetails ?? party, 'Sede');
  const buyer = {
    ...parseIdentifiers(party),
    name: getText(names, 'Denominazione') || `${getText(names, 'Nome')} ${getText(names, 'Cognome')}`.trim(),
    address: `${getText(address, 'Indirizzo')} ${getText(address, 'NumeroCivico')}`.trim(),
    city: getText(address, 'Comune'),
    postcode: getText(address, 'CAP'),
    province: getText(address, 'Provincia'),
    country: getText(address, 'Nazione'),
  };
  if (!buyer.vatNumber && !buyer.taxCode && !buyer.name) throw new BrokenFileError(file, messages.buyerMissing);
  return buyer;
}
