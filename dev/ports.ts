export const DEFAULT_APP_PORT = 8110;

/** The API and the local upstream listen on the two ports after the app's. */
export function getDevPorts(appPort: number): { app: number; api: number; upstream: number } {
  return { app: appPort, api: appPort + 1, upstream: appPort + 2 };
}
