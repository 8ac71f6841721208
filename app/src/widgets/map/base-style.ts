import type { TileSet } from '@aco/domain/protocol/map';
import { palettes } from '@aco/domain/palette';
import type { FilterSpecification, LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import { layers as createProtomapsLayers, namedFlavor } from '@protomaps/basemaps';
import type { TileTemplate } from '../../hooks/map-engine';
import { fontFamilies } from '../../ui';

type Scheme = keyof typeof palettes;

interface BaseStyleOptions {
  scheme: Scheme;
  outlineUri: string;
  fontUris: Record<keyof typeof fontFamilies, string>;
  streets: (TileSet & TileTemplate) | null;
}

const mapColors = {
  light: {
    land: '#EEF0E6',
    builtUp: '#E0DACB',
    water: '#CBDFEA',
    coast: '#A5C2D2',
    border: '#A9A497',
    road: '#FFFFFF',
  },
  dark: { land: '#1D2329', builtUp: '#2F363F', water: '#0D1A24', coast: '#2F4756', border: '#5A6472', road: '#454E5A' },
};

/** Larger towns appear at lower zooms. The last tier is drawn on top, and so wins label collisions. */
const townTiers = [
  { minPopulation: 0, maxPopulation: 5_000, minzoom: 9.5, textSize: 11 },
  { minPopulation: 5_000, maxPopulation: 20_000, minzoom: 8, textSize: 11 },
  { minPopulation: 20_000, maxPopulation: 100_000, minzoom: 6.5, textSize: 12 },
  { minPopulation: 100_000, maxPopulation: 300_000, minzoom: 5.5, textSize: 13, isMajor: true },
  { minPopulation: 300_000, maxPopulation: 1e9, minzoom: 3, textSize: 14, isMajor: true },
];

function createOutlineLayers(scheme: Scheme): LayerSpecification[] {
  const { land, builtUp, water, coast, border } = mapColors[scheme];
  const source = 'outline';
  return [
    // The sea is a feature and not the background, so that a tile which is still loading does not look flooded.
    { id: 'background', type: 'background', paint: { 'background-color': land } },
    { id: 'sea', type: 'fill', source, filter: ['==', ['get', 'kind'], 'sea'], paint: { 'fill-color': water } },
    {
      id: 'coast',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'land'],
      layout: { 'line-join': 'round' },
      paint: { 'line-color': coast, 'line-width': 2.5 },
    },
    { id: 'land', type: 'fill', source, filter: ['==', ['get', 'kind'], 'land'], paint: { 'fill-color': land } },
    {
      id: 'built-up-areas',
      type: 'circle',
      source,
      minzoom: 5,
      filter: ['==', ['get', 'kind'], 'town'],
      paint: {
        'circle-color': builtUp,
        'circle-blur': 0.4,
        // The area is proportional to the population.
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          5,
          ['*', 0.01, ['sqrt', ['get', 'population']]],
          12,
          ['*', 0.7, ['sqrt', ['get', 'population']]],
        ],
      },
    },
    {
      id: 'borders',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'border'],
      paint: { 'line-color': border, 'line-dasharray': [4, 2] },
    },
  ];
}

function createStreetLayers(scheme: Scheme): LayerSpecification[] {
  const { land, water, road } = mapColors[scheme];
  const roads = { minor_a: road, minor_b: road, link: road, major: road, highway: road };
  // Without a `lang` the layers have no labels or icons, which would need Protomaps' fonts and sprites.
  const layers = createProtomapsLayers('streets', {
    ...namedFlavor(scheme),
    ...roads,
    earth: land,
    water,
    landcover: undefined,
  });
  const streetNames: LayerSpecification = {
    id: 'street-names',
    type: 'symbol',
    source: 'streets',
    'source-layer': 'roads',
    minzoom: 13,
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': [fontFamilies.regular],
      'text-size': 11,
    },
    paint: { 'text-color': palettes[scheme].muted, 'text-halo-color': land, 'text-halo-width': 1.5 },
  };
  return [...layers.filter(({ type }) => type !== 'background'), streetNames];
}

const createTownFilter = (minPopulation: number, maxPopulation: number): FilterSpecification => [
  'all',
  ['==', ['get', 'kind'], 'town'],
  ['>=', ['get', 'population'], minPopulation],
  ['<', ['get', 'population'], maxPopulation],
];

const createTownDotLayers = (scheme: Scheme): LayerSpecification[] =>
  townTiers.map(({ minPopulation, maxPopulation, minzoom, isMajor }) => ({
    id: `town-dots-${minPopulation}`,
    type: 'circle',
    source: 'outline',
    minzoom,
    filter: createTownFilter(minPopulation, maxPopulation),
    paint: { 'circle-radius': isMajor ? 3 : 1.5, 'circle-color': palettes[scheme].edge },
  }));

const createTownLabelLayers = (scheme: Scheme): LayerSpecification[] =>
  townTiers.map(({ minPopulation, maxPopulation, minzoom, textSize, isMajor }) => ({
    id: `towns-${minPopulation}`,
    type: 'symbol',
    source: 'outline',
    minzoom,
    filter: createTownFilter(minPopulation, maxPopulation),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [isMajor ? fontFamilies.strong : fontFamilies.regular],
      'text-size': textSize,
      'text-padding': isMajor ? 1 : 4,
      // The first anchor is next to the town's dot. The others clear a pin or cluster that stands on it.
      'text-variable-anchor-offset': ['top', [0, 0.5], 'bottom', [0, -1.6], 'left', [1.7, 0], 'right', [-1.7, 0]],
      'symbol-sort-key': ['-', 0, ['get', 'population']],
    },
    paint: {
      'text-color': palettes[scheme][isMajor ? 'ink' : 'muted'],
      'text-halo-color': mapColors[scheme].land,
      'text-halo-width': 1.5,
    },
  }));

/** The outline is always drawn, so that it shows wherever the street tiles are missing. */
export function createBaseStyle({ scheme, outlineUri, fontUris, streets }: BaseStyleOptions): StyleSpecification {
  return {
    version: 8,
    // The app's bundled fonts replace a glyph server, so labels work offline.
    'font-faces': { [fontFamilies.regular]: fontUris.regular, [fontFamilies.strong]: fontUris.strong },
    sources: {
      outline: { type: 'geojson', data: outlineUri, maxzoom: 12 },
      ...(streets && {
        streets: {
          type: 'vector',
          tiles: [streets.template],
          minzoom: streets.minZoom,
          maxzoom: streets.maxZoom,
          bounds: streets.bounds,
        },
      }),
    },
    layers: [
      ...createOutlineLayers(scheme),
      ...createTownDotLayers(scheme),
      ...(streets ? createStreetLayers(scheme) : []),
      ...createTownLabelLayers(scheme),
    ],
  };
}
