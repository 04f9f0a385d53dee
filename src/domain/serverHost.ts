/** The server's address as people say it: without its scheme. */
export function formatServerHost(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}
