/** The server of a phone build. A browser talks to the one that served the page. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (!configured) {
    if (process.env.EXPO_OS === 'web') return window.location.origin;
    throw new Error('This build has no server. Set EXPO_PUBLIC_API_URL and build it again.');
  }
  return configured;
}
