/** Returns `baseUrl` without its scheme, such as `tasks.example.org`. */
export function formatServerAddress(baseUrl: string): string {
  return baseUrl.replace(/^https?:\/\//, '');
}
