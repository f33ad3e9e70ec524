import Constants from 'expo-constants';

/** Gives the Mapbox library once it is safe to mount a map, or null when the app has no public token. */
export async function prepareMapbox() {
  const token = Constants.expoConfig.extra.mapboxToken;
  // Android crashes on a map with no token, and turning telemetry off builds one.
  if (!token?.startsWith('pk.')) return null;

  const Mapbox = await import('@rnmapbox/maps');
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
  return Mapbox;
}
