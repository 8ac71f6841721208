import { Constructed, Integer, ObjectIdentifier, OctetString, Sequence, Set as AsnSet } from 'asn1js';

type XmlValue = string | number | undefined | XmlValue[] | { [name: string]: XmlValue };

const escapeText = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** An array repeats its element, and a key may include attributes. */
export function buildXml(value: XmlValue): string {
  if (typeof value !== 'object') return escapeText(String(value));
  return Object.entries(value)
    .flatMap(([tag, content]) => [content].flat().map((item) => [tag, item] as const))
    .map(([tag, item]) => (item === undefined ? '' : `<${tag}>${buildXml(item)}</${tag.split(' ')[0]}>\n`))
    .join('');
}

export const buildLine = (fields = {}) => ({
  CodiceArticolo: { CodiceTipo: 'INTERNO', CodiceValore: 'VT-120' },
  Descrizione: 'Valvola a sfera',
  Quantita: '3.00',
  UnitaMisura: 'pz',
  PrezzoUnitario: '8.00',
  ScontoMaggiorazione: { Tipo: 'SC', Percentuale: '5.00' },
  PrezzoTotale: '22.80',
  AliquotaIVA: '22.00',
  ...fields,
});

/** By default, invoice 12 of 2027-01-05 for 22.80 plus 5.02 of VAT. */
export const buildBody = (general = {}, goods = {}, otherSections = {}) => ({
  DatiGenerali: {
    DatiGeneraliDocumento: { TipoDocumento: 'TD01', Divisa: 'EUR', Data: '2027-01-05', Numero: '12', ...general },
  },
  DatiBeniServizi: {
    DettaglioLinee: buildLine(),
    DatiRiepilogo: { AliquotaIVA: '22.00', ImponibileImporto: '22.80', Imposta: '5.02' },
    ...goods,
  },
  DatiPagamento: { DettaglioPagamento: { DataScadenzaPagamento: '2027-02-28', ImportoPagamento: '27.82' } },
  ...otherSections,
});

export const buildParty = (vatDigits: string | undefined, name = 'Rossi Srl', taxCode?: string) => ({
  DatiAnagrafici: {
    IdFiscaleIVA: vatDigits && { IdPaese: 'IT', IdCodice: vatDigits },
    CodiceFiscale: taxCode,
    Anagrafica: { Denominazione: name },
  },
  Sede: { Indirizzo: 'Via Verdi', NumeroCivico: '7', CAP: '00184', Comune: 'Roma', Provincia: 'RM', Nazione: 'IT' },
});

/** By default, the test company sells to the VAT number of C0042 in `sampleFeeds`. */
export function buildInvoice(body: XmlValue = buildBody(), header = {}, rootName = 'FatturaElettronica'): string {
  const parties = {
    CedentePrestatore: buildParty('00000000018', 'Acme Srl'),
    CessionarioCommittente: buildParty('12345670017'),
  };
  const content = { FatturaElettronicaHeader: { ...parties, ...header }, FatturaElettronicaBody: body };
  return `<?xml version="1.0" encoding="UTF-8"?>\n${buildXml({ [`p:${rootName} xmlns:p="urn:fatture"`]: content })}`;
}

/** Wraps `content` in a CMS SignedData without signers: DER, or BER in chunks of `chunkSize` bytes. */
export function wrapInEnvelope(content: string | Buffer, chunkSize?: number): Buffer {
  const bytes = Buffer.from(content);
  const createChunk = (index: number) =>
    new OctetString({ valueHex: bytes.subarray(index * chunkSize, (index + 1) * chunkSize) });
  const octets = chunkSize
    ? new OctetString({
        isIndefiniteForm: true,
        value: Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) => createChunk(index)),
      })
    : new OctetString({ valueHex: bytes });
  const createContentInfo = (type: string, value) =>
    new Sequence({
      value: [
        new ObjectIdentifier({ value: type }),
        new Constructed({ idBlock: { tagClass: 3, tagNumber: 0 }, value: [value] }),
      ],
    });
  const signedData = new Sequence({
    value: [new Integer({ value: 1 }), new AsnSet(), createContentInfo('1.2.840.113549.1.7.1', octets), new AsnSet()],
  });
  return Buffer.from(createContentInfo('1.2.840.113549.1.7.2', signedData).toBER());
}
