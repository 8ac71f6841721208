import { quoteValue, type Message } from '../import/problems';

export const messages = {
  unrelatedXml: (rootName: string): Message => ({
    en: `The XML is neither an e-invoice nor an Easyfatt export: its root is ${quoteValue(rootName)}.`,
    it: `L’XML non è una fattura elettronica né un file di Easyfatt: la sua radice è ${quoteValue(rootName)}.`,
  }),
  incomplete: {
    en: 'The e-invoice lacks its header or its body.',
    it: 'Alla fattura elettronica manca l’intestazione o il corpo.',
  },
  companyWithoutVatNumber: {
    en: 'Enter the company’s VAT number in the office first: it tells your invoices from your suppliers’.',
    it: 'Inserisci prima la partita IVA dell’azienda: distingue le tue fatture da quelle dei fornitori.',
  },
  otherSeller: (sellerVatNumber: string, companyVatNumber: string): Message => ({
    en: `This is a supplier’s invoice: the seller’s VAT number is ${quoteValue(sellerVatNumber)}, and the company’s is ${quoteValue(companyVatNumber)}.`,
    it: `È la fattura di un fornitore: la partita IVA del cedente è ${quoteValue(sellerVatNumber)}, quella dell’azienda ${quoteValue(companyVatNumber)}.`,
  }),
  buyerMissing: { en: 'The e-invoice names no customer.', it: 'La fattura elettronica non indica il cliente.' },
  notASale: (typeCode: string): Message => ({
    en: `Its type, ${quoteValue(typeCode)}, is not a sale to a customer.`,
    it: `Il suo tipo, ${quoteValue(typeCode)}, non è una vendita a un cliente.`,
  }),
  otherCurrency: (currency: string, companyCurrency: string): Message => ({
    en: `Its currency is ${quoteValue(currency)}, and the company’s is ${companyCurrency}.`,
    it: `La sua valuta è ${quoteValue(currency)}, quella dell’azienda ${companyCurrency}.`,
  }),
};
