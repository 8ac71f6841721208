import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDistanceKm } from '@aco/domain/geo';
import { createGazetteerGeocoder } from '@aco/server/adapters/gazetteer/gazetteer-geocoder';
import { pins } from '@aco/server/db/tables';
import { describeSkippedLines, loadPostcodes } from '@aco/server/geo/load-postcodes';
import { beforeAll, describe, expect, test } from 'vitest';
import { useSharedEnvironment } from '../support/use-shared-environment';

const getEnvironment = useSharedEnvironment({ feeds: {} });

beforeAll(() => {
  const { context } = getEnvironment();
  context.geocoder = createGazetteerGeocoder(context.db);
});

async function geocodeLocality(fields: object) {
  const locality = { city: '', postcode: '', province: '', country: 'IT', ...fields };
  const [position] = await getEnvironment().context.geocoder.geocode([locality]);
  return position;
}

test.each([
  [{ city: 'Roma' }, 41.9, 12.5],
  [{ city: "FORLI'" }, 44.22, 12.04],
  [{ city: 'S.Lazzaro di Savena' }, 44.47, 11.41],
  [{ city: 'Bolzano/Bozen' }, 46.5, 11.35],
  [{ city: 'Ora' }, 46.35, 11.3],
  [{ city: 'Reggio Emilia' }, 44.7, 10.63],
  [{ city: '20121 Milano MI' }, 45.46, 9.19],
  [{ city: 'Samone', province: 'TO' }, 45.45, 7.84],
  [{ city: 'Samone (TN)' }, 46.08, 11.52],
  [{ city: 'München', country: 'DE' }, 48.14, 11.58],
  [{ city: 'Praha 1', country: 'CZ' }, 50.09, 14.42],
  [{ city: 'LODZ', country: 'PL' }, 51.76, 19.46],
])('places %o', async (locality, lat, lng) => {
  const position = await geocodeLocality(locality);

  expect(position.precision).toBe('town');
  expect(getDistanceKm(position, { lat, lng })).toBeLessThan(3);
});

test.each([{ city: 'Nowhereville' }, { city: '' }, { city: '...' }, { city: 'Roma', country: 'ZZ' }])(
  'finds no match for %o',
  async (locality) => {
    expect(await geocodeLocality(locality)).toBeNull();
  },
);

describe('postcodes', () => {
  const createLine = (postcode: string, lat = '44.51') =>
    ['IT', postcode, 'Bologna', 'Emilia-Romagna', '45', 'Bologna', 'BO', '', '', lat, '11.28', '4'].join('\t');

  function loadLines(lines: string[]) {
    const { context, createDirectory } = getEnvironment();
    const path = join(createDirectory(), 'IT.txt');
    writeFileSync(path, lines.join('\n'));
    return loadPostcodes(context, path);
  }

  test('loading places a customer whose town is unknown', async () => {
    const { context, importFeeds } = getEnvironment();
    await importFeeds({ customers: [{ code: 'C1', name: 'Rossi', city: 'Zona Nord Ovest', postcode: '40132' }] });

    await loadLines([createLine('40132')]);

    expect(await context.db.select().from(pins)).toMatchObject([
      { customerCode: 'C1', lat: 44.51, lng: 11.28, precision: 'postcode' },
    ]);
  });

  test('a known town beats a postcode that it shares', async () => {
    await loadLines([createLine('40010')]);

    expect(await geocodeLocality({ city: 'Sala Bolognese', postcode: '40010' })).toMatchObject({ precision: 'town' });
  });

  test('a postcode that GeoNames has far from its municipality is ignored', async () => {
    await loadLines([createLine('40121', '45.51')]);

    expect(await geocodeLocality({ city: 'Bologna', postcode: '40121' })).toMatchObject({ precision: 'town' });
  });

  test('a line with coordinates out of range is skipped', async () => {
    const report = await loadLines([createLine('40121'), createLine('40122'), createLine('40123', '144.5')]);

    expect(report).toEqual({ countries: ['IT'], rowCount: 2, skippedCount: 1, skippedLineNumbers: [3] });
  });

  test('the report names skipped lines by their number in the file', async () => {
    const report = await loadLines(['country\tpostcode', createLine('40121'), '', 'IT', createLine('40122')]);

    expect(describeSkippedLines(report)).toBe('Invalid lines: 1 (line numbers: 4)');
  });

  test.each([
    ['semicolons', 'IT;40199;Bologna;;;;;;;44.51;11.28;4'],
    ['semicolons and decimal commas', 'IT;40199;Bologna;;;;;;;44,51;11,28;4'],
    ['quoted cells and commas', '"IT","40199","Bologna, centro","","","","","","","44.51","11.28"'],
    ['quoted cells and tabs', `"${createLine('40199').replaceAll('\t', '"\t"')}"`],
    ['a quote in an unquoted name', createLine('40199').replace('Bologna', '"Bologna')],
    ['a byte-order mark', `\ufeff${createLine('40199')}`],
  ])('a file with %s is loaded', async (_description, line) => {
    await loadLines([line]);

    expect(await geocodeLocality({ postcode: '40199' })).toMatchObject({ lat: 44.51, lng: 11.28 });
  });

  test('a file of another kind is refused and replaces nothing', async () => {
    await loadLines([createLine('40132')]);

    await expect(loadLines([createLine('40121'), 'code,name', 'C1,Rossi'])).rejects.toThrow('not an unzipped GeoNames');
    expect(await geocodeLocality({ postcode: '40132' })).not.toBeNull();
  });
});
