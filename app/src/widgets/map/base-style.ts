import type { TileSet } from '@aco/domain/protocol/map';
import { palettes } from '@aco/domain/palette';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import { layers as createProtomapsLayers, namedFlavor } from '@protomaps/basemaps';
import type { TileTemplate } from '../../hooks/map-engine';
import { fontFamilies } from '../../ui';

type Scheme = keyof typeof palettes;

export interface BaseStyleOptions {
  scheme: Scheme;
  outlineUri: string;
  fontUris: Record<keyof typeof fontFamilies, string>;
  streets: (TileSet & TileTemplate) | null;
}

const mapColors = {
  light: { land: '#F5F4F0', water: '#CBDFEA', coast: '#A5C2D2', border: '#A9A497' },
  dark: { land: '#20252C', water: '#0D1A24', coast: '#2F4756', border: '#5A6472' },
};

/** Larger towns appear at lower zooms. The last tier is drawn on top, and so wins label collisions. */
const townTiers = [
  { minPopulation: 0, maxPopulation: 5_000, minzoom: 10, textSize: 11 },
  { minPopulation: 5_000, maxPopulation: 20_000, minzoom: 8, textSize: 11 },
  { minPopulation: 20_000, maxPopulation: 100_000, minzoom: 6.5, textSize: 12 },
  { minPopulation: 100_000, maxPopulation: 1e9, minzoom: 3, textSize: 14, isMajor: true },
];

function createOutlineLayers(scheme: Scheme): LayerSpecification[] {
  const { land, water, coast, border } = mapColors[scheme];
  const source = 'outline';
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': water } },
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
      id: 'borders',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'border'],
      paint: { 'line-color': border, 'line-dasharray': [4, 2] },
    },
  ];
}

function createStreetLayers(scheme: Scheme): LayerSpecification[] {
  const { land, water } = mapColors[scheme];
  // Without a `lang` the layers have no labels or icons, which would need Protomaps' fonts and sprites.
  const layers = createProtomapsLayers('streets', { ...namedFlavor(scheme), earth: land, water, landcover: undefined });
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

const createTownLayers = (scheme: Scheme): LayerSpecification[] =>
  townTiers.map(({ minPopulation, maxPopulation, minzoom, textSize, isMajor }) => ({
    id: `towns-${minPopulation}`,
    type: 'symbol',
    source: 'outline',
    minzoom,
    filter: [
      'all',
      ['==', ['get', 'kind'], 'town'],
      ['>=', ['get', 'population'], minPopulation],
      ['<', ['get', 'population'], maxPopulation],
    ],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [isMajor ? fontFamilies.strong : fontFamilies.regular],
      'text-size': textSize,
      'text-padding': isMajor ? 1 : 4,
      // Leaves room for the pin or cluster that usually stands on the town's centre.
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': isMajor ? 1.5 : 1.3,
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
      ...(streets ? createStreetLayers(scheme) : []),
      ...createTownLayers(scheme),
    ],
  };
}
