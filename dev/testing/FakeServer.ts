import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Network, SocketListeners } from '@/device/network.types';

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {}
}

interface FakeRequest {
  route: string;
  params: InternalAxiosRequestConfig['params'];
  headers: InternalAxiosRequestConfig['headers'];
  body: unknown;
}

/** A response body, an `ErrorResponse`, or a function (it may be async) that returns either. */
type Responder = object | null | ((request: FakeRequest) => unknown);

/** Stands in for the network in Jest. A route is a method and a path: `GET /news`. */
export class FakeServer implements Network {
  readonly requests: FakeRequest[] = [];
  private isOnline = true;
  private readonly responders = new Map<string, Responder>();
  private readonly sockets = new Set<SocketListeners>();
  private readonly connectivityListeners = new Set<(isConnected: boolean) => void>();

  setResponse(route: string, responder: Responder) {
    this.responders.set(route, responder);
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.connectivityListeners) listener(isOnline);
  }

  announceChange(...resources: string[]) {
    for (const socket of this.sockets) socket.onMessage(JSON.stringify({ resources }));
  }

  httpAdapter = async (config: InternalAxiosRequestConfig) => {
    if (!this.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const result = await this.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params,
      headers: config.headers,
      body: config.data && JSON.parse(config.data),
    });
    const isError = result instanceof ErrorResponse;
    const status = isError ? result.status : 200;
    const data = JSON.stringify(isError ? { code: result.code, message: result.code } : result);
    const response = { config, status, statusText: '', headers: {}, data };

    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  openSocket(_url: string, listeners: SocketListeners) {
    this.sockets.add(listeners);
    if (this.isOnline) listeners.onOpen();
    return () => this.sockets.delete(listeners);
  }

  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    this.connectivityListeners.add(listener);
    listener(this.isOnline);
    return () => void this.connectivityListeners.delete(listener);
  }

  private async handleRequest(request: FakeRequest) {
    this.requests.push(request);
    if (!this.responders.has(request.route)) return new ErrorResponse(404, 'not_found');
    const responder = this.responders.get(request.route);
    return typeof responder === 'function' ? responder(request) : responder;
  }
}
