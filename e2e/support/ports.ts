import { DEFAULT_APP_PORT, getDevPorts } from '../../dev/ports';

// The default differs from that of `npm run dev`, so that both can run at once.
export const PORTS = getDevPorts(Number(process.env.PORT ?? DEFAULT_APP_PORT + 10));

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const UPSTREAM_URL = `http://127.0.0.1:${PORTS.upstream}`;
