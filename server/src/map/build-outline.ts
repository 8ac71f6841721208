import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Feature, FeatureCollection, Geometry, Position as Coordinates } from 'geojson';
import { LRUCache } from 'lru-cache';
import { feature, mesh, transform } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Geocoder, Town } from '../geo/geocoder';

const MAX_TOWN_COUNT = 12_000;
const CELL_DEGREES = 2;
/** Away from the towns, one point in this many is kept. */
const COARSE_POINT_STEP = 24;
/** Shorter rings are islets that simplification has collapsed. */
const MIN_RING_LENGTH = 5;

type Atlas = Topology<{ countries: GeometryCollection }>;

/** Decoding the atlas takes several hundred milliseconds, and the result depends only on the detailed cells. */
const landFeatureCache = new LRUCache<string, Feature[]>({ max: 1 });

const getCellIndex = (lng: number, lat: number) =>
  Math.floor(lng / CELL_DEGREES) * 360 + Math.floor(lat / CELL_DEGREES);
const roundCoordinates = (point: Coordinates) => point.map((degrees) => Math.round(degrees * 1_000) / 1_000);
const createFeature = (geometry: Geometry, properties: object): Feature => ({ type: 'Feature', geometry, properties });

const worldRing = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];
const seaFeature = createFeature({ type: 'Polygon', coordinates: [worldRing] }, { kind: 'sea' });

/** Makes longitudes continuous across the antimeridian, where a planar renderer would draw a line around the world. */
function unwrapLongitudes(line: Coordinates[]): Coordinates[] {
  let previousLng = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

/** The grid cells that contain one of `towns`, and their neighbours. */
function findDetailedCells(towns: Town[]): Set<number> {
  const offsets = [-CELL_DEGREES, 0, CELL_DEGREES];
  return new Set(
    towns.flatMap(({ lat, lng }) =>
      offsets.flatMap((east) => offsets.map((north) => getCellIndex(lng + east, lat + north))),
    ),
  );
}

function simplifyArc(arc: Coordinates[], detailedCells: Set<number>): Coordinates[] {
  const isKept = ([lng = 0, lat = 0]: Coordinates, index: number) =>
    index % COARSE_POINT_STEP === 0 || index === arc.length - 1 || detailedCells.has(getCellIndex(lng, lat));
  return arc.filter(isKept).map(roundCoordinates);
}

function listPolygons(geometry: Geometry): Coordinates[][][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates;
  return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
}

async function listLargestTowns(geocoder: Geocoder, countries: string[]): Promise<Town[]> {
  let towns: Town[] = [];
  for (const country of countries) {
    const candidates = towns.concat(await geocoder.listTowns(country));
    towns = candidates.sort((a, b) => b.population - a.population).slice(0, MAX_TOWN_COUNT);
  }
  return towns;
}

async function buildLandFeatures(detailedCells: Set<number>): Promise<Feature[]> {
  const atlasPath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const { arcs, objects, transform: quantization } = JSON.parse(await readFile(atlasPath, 'utf8')) as Atlas;

  const decodePoint = transform(quantization ?? null);
  const decodeArc = (arc: Coordinates[]) => arc.map((point, index) => decodePoint(point, index > 0));
  // Neighbours share arcs, so simplifying the arcs leaves no gaps between countries.
  const atlas: Atlas = {
    type: 'Topology',
    objects,
    arcs: arcs.map((arc) => simplifyArc(decodeArc(arc), detailedCells)),
  };

  const polygons = feature(atlas, objects.countries)
    .features.flatMap(({ geometry }) => listPolygons(geometry))
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_LENGTH).map(unwrapLongitudes))
    .filter((rings) => rings.length > 0);
  const borders = mesh(atlas, objects.countries, (first, second) => first !== second).coordinates;
  return [
    ...polygons.map((coordinates) => createFeature({ type: 'Polygon', coordinates }, { kind: 'land' })),
    ...borders.map((coordinates) => createFeature({ type: 'LineString', coordinates }, { kind: 'border' })),
  ];
}

/** The world's sea, land and borders, detailed around `countries`, and their towns. Each feature has a `kind`. */
export async function buildOutline(geocoder: Geocoder, countries: string[]): Promise<FeatureCollection> {
  const towns = await listLargestTowns(geocoder, countries);
  const detailedCells = findDetailedCells(towns);
  const cacheKey = [...detailedCells].join();
  const landFeatures = landFeatureCache.get(cacheKey) ?? (await buildLandFeatures(detailedCells));
  landFeatureCache.set(cacheKey, landFeatures);

  const townFeatures = towns.map(({ name, population, lat, lng }) =>
    createFeature({ type: 'Point', coordinates: [lng, lat] }, { kind: 'town', name, population }),
  );
  return { type: 'FeatureCollection', features: [seaFeature, ...landFeatures, ...townFeatures] };
}
