/** The server's origin, which Expo inlines at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || !/^https?:\/\//.test(apiUrl)) {
    throw new Error('EXPO_PUBLIC_API_URL must be the origin of the server: https://clinic.example');
  }
  return apiUrl.replace(/\/+$/, '');
}
