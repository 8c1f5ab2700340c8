/** Keeps a release from sending a family's records in the clear, even on a local network. */
export const requireHttps = (serverUrl: string): string => {
  if (!serverUrl.startsWith('https://')) {
    throw new Error(`serverUrl in app.json must start with https://, but is "${serverUrl}"`);
  }
  return serverUrl.replace(/\/+$/, '');
};
