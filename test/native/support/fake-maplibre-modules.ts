const createSubscription = () => ({ remove() {} });

/** The TurboModules of @maplibre/maplibre-react-native, with the methods that the app reaches. */
export const fakeMapLibreModules = {
  MLRNCameraModule: { setStop: jest.fn(async () => {}) },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() },
  MLRNLogModule: { onLog: createSubscription },
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};
