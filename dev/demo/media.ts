// Item pictures are Microsoft's Fluent Emoji (MIT licence), packaged as @lobehub/fluent-emoji-3d.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { demoCompany } from './company';
import type { DemoCustomer } from './customers';
import { createItemSpecs, type DemoItem } from './items';
import type { LedgerEntry } from './ledger';
import type { InvoiceLine } from './purchase-habits';
import { createTextPdf } from './text-pdf';

const emojiPackagePath = createRequire(import.meta.url).resolve('@lobehub/fluent-emoji-3d/package.json');
const emojiDirectory = join(dirname(emojiPackagePath), 'assets');

const ATTACHMENT_INTERVAL = 11;

const documentTitles = { invoice: 'Fattura', credit_note: 'Nota di credito', delivery_note: 'Documento di trasporto' };

function writeMediaFile(path: string, content: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

export function writeItemMedia(outputDirectory: string, item: DemoItem): void {
  const picture = readFileSync(join(emojiDirectory, `${item.family.emoji}.webp`));
  writeMediaFile(join(outputDirectory, 'images', `${item.code}.webp`), picture);
  if (item.index % ATTACHMENT_INTERVAL !== 0) return;

  const specLines = createItemSpecs(item).map(({ label, value }) => label.padEnd(20) + value);
  const pdf = createTextPdf(`Scheda tecnica ${item.code}`, [item.name, '', ...specLines]);
  writeMediaFile(join(outputDirectory, 'attachments', item.code, 'Scheda tecnica.pdf'), pdf);
}

const formatRow = (code: string, name: string, ...figures: string[]) =>
  code.padEnd(8) +
  name.slice(0, 43).padEnd(44) +
  figures.map((figure) => figure.replace('.', ',').padStart(10)).join('');

export function writeDocumentPdfs(
  outputDirectory: string,
  customer: DemoCustomer,
  lines: InvoiceLine[],
  { documents, totals }: LedgerEntry,
): void {
  const header = formatRow('Codice', 'Descrizione', 'Quantità', 'Prezzo', 'Sconto', 'Importo');
  const separator = '-'.repeat(header.length);
  const body = [
    `${demoCompany.name}, ${demoCompany.address}, ${demoCompany.city} - P. IVA ${demoCompany.vatNumber}`,
    '',
    `Spett.le ${customer.name} - P. IVA ${customer.vatNumber}`,
    `${customer.address} ${customer.postcode} ${customer.city}`,
    `Pagamento: ${customer.paymentTerms}`,
    '',
    header,
    separator,
    ...lines.map((line) => formatRow(line.itemCode, line.name, line.qty, line.unitPrice, line.discount, line.amount)),
    separator,
    formatRow('', 'Imponibile', '', '', '', totals.net),
    ...totals.byRate.map(({ vatRate, vat }) => formatRow('', `IVA ${vatRate}%`, '', '', '', vat)),
    formatRow('', 'Totale EUR', '', '', '', totals.gross),
  ];
  for (const { type, number, date, pdf } of documents) {
    const title = `${documentTitles[type]} ${number} del ${date.split('-').reverse().join('/')}`;
    writeMediaFile(join(outputDirectory, 'documents', pdf), createTextPdf(title, body));
  }
}
