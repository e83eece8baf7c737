import type { Entitlement } from '@/api/billing';

import type { FakeServer } from './FakeServer';
import { FakeStore, type StoreScenario } from '../fakes/store/FakeStore';

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  expiresAt: null,
  lastChecked: '2027-01-09T12:00:00Z',
  plan: null,
  willRenew: null,
};

/** Makes the install Pro from its next entitlement check. Call it before `launchAt`. */
export function grantPro({ server }: { server: FakeServer }, overrides: Partial<Entitlement> = {}) {
  const entitlement: Entitlement = {
    ...FREE_ENTITLEMENT,
    pro: true,
    expiresAt: '2028-01-09T12:00:00Z',
    plan: 'yearly',
    willRenew: true,
    ...overrides,
  };
  server.setResponse('GET /billing/entitlement', entitlement);
  return entitlement;
}

export function revokePro({ server }: { server: FakeServer }) {
  server.setResponse('GET /billing/entitlement', FREE_ENTITLEMENT);
}

export function acceptPurchases({ server }: { server: FakeServer }) {
  server.setResponse('POST /billing/purchases', () => grantPro({ server }));
}

export function createTestStore() {
  const values = new Map<string, string>();
  let currentScenario: StoreScenario = 'success';
  const store = new FakeStore(
    { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) },
    () => currentScenario,
  );
  return Object.assign(store, {
    setScenario(scenario: StoreScenario) {
      currentScenario = scenario;
    },
  });
}
