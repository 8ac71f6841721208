import { defineTexts } from '../../../i18n/languages';

export const fatturaPaTexts = defineTexts({
  en: {
    summary: 'Documents, sales history and missing customers, from the e-invoices of any Italian ERP.',
    uploadTitle: 'Upload the invoices that you issued',
    uploadIntro: (vatNumber: string) =>
      `Only those issued by ${vatNumber} are read. Uploading one twice changes nothing.`,
    filesHint: 'Files ending in .xml or .xml.p7m, or a ZIP of them.',
    vatNumberMissing: 'The company’s VAT number tells your invoices from your suppliers’.',
    enterVatNumber: 'Enter the VAT number',
    directoryTitle: 'Without uploading',
    directoryIntro: 'The ERP folder is checked every 15 minutes. Its files are moved away, so give it copies.',
    directory: 'Copy the invoices to',
    effectsTitle: 'What invoices add',
    effects: [
      'Customers are matched by VAT number or tax code. A missing one is added without an agent, until your ERP’s customer list has it.',
      'What your ERP’s other files supply is never overwritten or counted twice.',
      'An attached PDF is kept. Any other invoice opens as a courtesy copy.',
      'An invoice does not say what was paid, so it creates no receivables.',
    ],
  },
  it: {
    summary: 'Documenti, storico vendite e clienti mancanti, dalle fatture elettroniche di qualsiasi gestionale.',
    uploadTitle: 'Carica le fatture emesse',
    uploadIntro: (vatNumber) =>
      `Si leggono solo quelle emesse da ${vatNumber}. Caricarne una due volte non cambia nulla.`,
    filesHint: 'File .xml o .xml.p7m, oppure uno ZIP che li contiene.',
    vatNumberMissing: 'La partita IVA dell’azienda distingue le tue fatture da quelle dei fornitori.',
    enterVatNumber: 'Inserisci la partita IVA',
    directoryTitle: 'Senza caricarle',
    directoryIntro:
      'La cartella del gestionale è controllata ogni 15 minuti. I file vengono spostati, quindi usa delle copie.',
    directory: 'Copia le fatture in',
    effectsTitle: 'Cosa aggiungono le fatture',
    effects: [
      'I clienti si riconoscono da partita IVA o codice fiscale. Chi manca viene aggiunto senza agente, finché non compare nell’elenco clienti del gestionale.',
      'Ciò che arriva dagli altri file del gestionale non viene mai sovrascritto né contato due volte.',
      'Il PDF allegato viene conservato. Le altre fatture si aprono come copia di cortesia.',
      'La fattura non dice cosa è stato pagato, quindi non crea scadenze.',
    ],
  },
});
