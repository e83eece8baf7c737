import { getDevPorts } from '../ports';

const ports = getDevPorts(Number(location.port));

export const API_URL = `http://${location.hostname}:${ports.api}`;
export const UPSTREAM_URL = `http://${location.hostname}:${ports.upstream}`;
