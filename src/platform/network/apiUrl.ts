/** Returns the API's base URL without a trailing slash. A release accepts HTTPS only. */
export function parseApiUrl(
  value: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  const pattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (!value || !pattern.test(value)) {
    const expectedScheme = isRelease ? 'HTTPS' : 'HTTP or HTTPS';
    throw new Error(`EXPO_PUBLIC_API_URL=${value ?? ''} is not an ${expectedScheme} URL`);
  }
  return value.replace(/\/+$/, '');
}
