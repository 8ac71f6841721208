import { palettes } from '@aco/domain/palette';

export const SHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
export const XLSX_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs` in `STYLES_XML`. */
export const cellStyleIndexes = {
  general: 0,
  /** Keeps `0042` and `=1+1` as text even after someone edits the cell. */
  text: 1,
  price: 2,
  date: 3,
  rightAligned: 4,
  title: 5,
  header: 6,
  figureHeader: 7,
} as const;

export type CellStyle = keyof typeof cellStyleIndexes;

const toArgb = (color: string) => color.replace('#', 'FF');

// Excel reserves the first two fills. Number format 49 is the built-in text format.
const STYLES_XML = `<styleSheet xmlns="${SHEET_NAMESPACE}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="#,##0.00####"/>
    <numFmt numFmtId="165" formatCode="yyyy-mm-dd"/>
  </numFmts>
  <fonts count="3">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="14"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><color rgb="${toArgb(palettes.light.onAccent)}"/><name val="Calibri"/></font>
  </fonts>
  <fills count="3">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="${toArgb(palettes.light.accent)}"/></patternFill></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="8">
    <xf numFmtId="0"/>
    <xf numFmtId="49" applyNumberFormat="1"/>
    <xf numFmtId="164" applyNumberFormat="1"/>
    <xf numFmtId="165" applyNumberFormat="1"/>
    <xf numFmtId="0" applyAlignment="1"><alignment horizontal="right"/></xf>
    <xf numFmtId="49" fontId="1" applyNumberFormat="1" applyFont="1"/>
    <xf numFmtId="0" fontId="2" fillId="2" applyFont="1" applyFill="1"/>
    <xf numFmtId="0" fontId="2" fillId="2" applyFont="1" applyFill="1" applyAlignment="1"><alignment horizontal="right"/></xf>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Also removes the characters that XML forbids, and protects `_x0041_`, which a spreadsheet would decode as `A`. */
export const escapeXml = (text: string): string =>
  text
    .replace(/[^\t\n\r -\ufffd]/g, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

function serializeRelationships(parts: readonly { type: string; path: string }[]): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

/** Returns every part of the archive other than the worksheets, by path. */
export function buildWorkbookParts(sheetNames: readonly string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: `worksheets/sheet${index + 1}.xml` })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const contentTypes = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${XLSX_MIME_PREFIX}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml':
      `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">` +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      `<Default Extension="xml" ContentType="application/xml"/>${contentTypes.join('')}</Types>`,
    '_rels/.rels': serializeRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/_rels/workbook.xml.rels': serializeRelationships(parts),
    'xl/workbook.xml':
      `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">` +
      `<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/styles.xml': STYLES_XML,
  };
}
