// The Mapbox package cannot be bundled for the web.
export const prepareMapbox = async () => null;
