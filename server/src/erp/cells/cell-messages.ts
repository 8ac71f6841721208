import { quoteValue, type Message } from '../import/problems';
import type { Cell } from './cell';

const describeValue = (en: string, it: string) => (value: Cell) => ({
  en: `${quoteValue(value)} ${en}`,
  it: `${quoteValue(value)} ${it}`,
});

export const cellMessages = {
  required: { en: 'A value is required.', it: 'Il valore è obbligatorio.' },
  notANumber: describeValue('is not a number.', 'non è un numero.'),
  negative: describeValue('cannot be negative.', 'non può essere negativo.'),
  outOfRange: describeValue('is out of range for this column.', 'è fuori dai limiti di questa colonna.'),
  ambiguousNumber: describeValue(
    'is ambiguous: the column does not show whether the separator marks decimals or thousands. ' +
      'Declare the number format in the file’s mapping, or with --decimal-mark.',
    'è ambiguo: dalla colonna non si capisce se il separatore indica i decimali o le migliaia. ' +
      'Indica il formato dei numeri nell’abbinamento del file, o con --decimal-mark.',
  ),
  notADay: describeValue('is not a date.', 'non è una data.'),
  ambiguousDay: describeValue(
    'is ambiguous: the column does not show whether the day or the month comes first. ' +
      'Declare the date format in the file’s mapping, or with --date-order.',
    'è ambigua: dalla colonna non si capisce se viene prima il giorno o il mese. ' +
      'Indica il formato delle date nell’abbinamento del file, o con --date-order.',
  ),
  wrongDateOrder: describeValue(
    'has its day and month in another order than the rest of the column.',
    'ha giorno e mese in un ordine diverso dal resto della colonna.',
  ),
  fractionalVatRate: describeValue(
    'is not a VAT percentage. Write 22 for 22%, not 0.22.',
    'non è un’aliquota IVA in percentuale. Scrivi 22 per il 22%, non 0,22.',
  ),
  notAFlag: describeValue('is neither yes nor no.', 'non è né sì né no.'),
  notAChain: describeValue(
    'is not a discount: write percentages below 100 joined by +, such as 35+10.',
    'non è uno sconto: scrivi percentuali inferiori a 100 unite da +, come 35+10.',
  ),
  notACountry: describeValue(
    'is not a known country. Use its two-letter code, such as IT.',
    'non è una nazione conosciuta. Usa il codice di due lettere, come IT.',
  ),
  notADocumentType: describeValue(
    'is not invoice, delivery_note or credit_note.',
    'non è fattura, DDT o nota di credito.',
  ),
  notAReplyStatus: describeValue('is neither accepted nor rejected.', 'non è né accepted né rejected.'),
  notAnId: describeValue('is not an id that this server issued.', 'non è un id emesso da questo server.'),
  ruinedCode: describeValue(
    'is a barcode or code that a spreadsheet has ruined. Format the column as text and export it again.',
    'è un codice rovinato da un foglio di calcolo. Formatta la colonna come testo ed esporta di nuovo.',
  ),
  spreadsheetError: describeValue('is a spreadsheet error, not a value.', 'è un errore del foglio, non un valore.'),
  unstorable: describeValue('contains a character that cannot be stored.', 'contiene un carattere non memorizzabile.'),
  tooLong: (maxLength: number): Message => ({
    en: `The text is longer than ${maxLength} characters.`,
    it: `Il testo supera i ${maxLength} caratteri.`,
  }),
};
