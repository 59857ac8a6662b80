/** `path` is relative to the static host's catalog directory. */
export function getCatalogUrl(config, path) {
  if (!config.catalogUrl) throw new Error('config.catalogUrl is not set; build with EXPO_PUBLIC_CATALOG_URL');
  return `${config.catalogUrl.replace(/\/+$/, '')}/catalog/${path}`;
}
