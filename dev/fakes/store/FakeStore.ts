import { getProductId } from '@/services/billing/plans';
import { QUERY_TIMEOUT_MS } from '@/services/billing/storeTimeout';
import { showDialog } from '@/stores/dialogStore';
import { DAY_MS } from '@/utils/time';

import type {
  StoreBilling,
  StoreProduct,
  StorePurchase,
  StorePurchaseResult,
} from '../../../modules/store-billing';
import { SCENARIO_KEY_PREFIX } from '../../scenario/scenarioSetting';

export const STORE_SCENARIOS = [
  'success',
  'cancelled',
  'pending',
  'error',
  'slow',
  'restore found',
  'restore empty',
] as const;

export type StoreScenario = (typeof STORE_SCENARIOS)[number];

// A reinstall keeps the keys with this prefix, as a store account keeps its purchases.
export const STORAGE_KEY = `${SCENARIO_KEY_PREFIX}subscription`;
const SLOW_RESPONSE_MS = 2 * QUERY_TIMEOUT_MS;
const YEARLY_PRODUCT_ID = getProductId('yearly');
const PRODUCTS: StoreProduct[] = [
  { id: getProductId('monthly'), displayPrice: '$6.99', price: 6.99, currencyCode: 'USD' },
  { id: YEARLY_PRODUCT_ID, displayPrice: '$49.99', price: 49.99, currencyCode: 'USD' },
];

/** Its JSON is the receipt that server/dev/purchase_verifier.py accepts. */
interface FakeSubscription {
  subscriptionId: string;
  productId: string;
  state: 'pending' | 'unfinished' | 'finished';
  purchasedAt: number;
  expiresAt: number;
  updatedAt: number;
  willRenew: boolean;
}

function convertToPurchase(subscription: FakeSubscription): StorePurchase {
  const receipt = JSON.stringify(subscription);
  return { id: String(subscription.updatedAt), store: 'app_store', receipt };
}

/** Stands in for modules/store-billing: a store account with at most one subscription. */
export class FakeStore implements StoreBilling {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: Pick<Storage, 'getItem' | 'setItem'>,
    private readonly getScenario: () => StoreScenario,
  ) {}

  async getProducts(productIds: string[]): Promise<StoreProduct[]> {
    await this.simulateRequest();
    return PRODUCTS.filter((product) => productIds.includes(product.id));
  }

  async purchaseProduct(productId: string): Promise<StorePurchaseResult> {
    const scenario = await this.simulateRequest();
    if (scenario === 'cancelled') return { status: scenario };
    if (scenario === 'pending') {
      this.createSubscription(productId, 'pending');
      return { status: scenario };
    }
    const subscription = this.createSubscription(productId, 'unfinished');
    return { status: 'purchased', purchase: convertToPurchase(subscription) };
  }

  async getActivePurchases(): Promise<StorePurchase[]> {
    if ((await this.simulateRequest()) === 'restore empty') return [];
    return this.listPurchases(
      ({ state, expiresAt }) => state !== 'pending' && expiresAt > Date.now(),
    );
  }

  async getUnfinishedPurchases(): Promise<StorePurchase[]> {
    return this.listPurchases(({ state }) => state === 'unfinished');
  }

  async finishPurchase(purchaseId: string): Promise<void> {
    const subscription = this.readSubscription();
    if (subscription && convertToPurchase(subscription).id === purchaseId) {
      this.writeSubscription({ ...subscription, state: 'finished' });
    }
  }

  async syncPurchases(): Promise<'synced' | 'cancelled'> {
    const scenario = await this.simulateRequest();
    if (scenario === 'restore found') this.createSubscription(YEARLY_PRODUCT_ID, 'finished');
    return scenario === 'cancelled' ? scenario : 'synced';
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.simulateRequest();
    const willRenew = this.readSubscription()?.willRenew;
    const isConfirmed = await showDialog({
      title: 'Sample store',
      message: 'A release build opens the store’s own subscription page here.',
      confirmLabel: willRenew ? 'Turn renewal off' : 'Turn renewal on',
      cancelLabel: 'Close',
    });
    if (isConfirmed) this.updateSubscription({ willRenew: !willRenew });
  }

  addListener(_eventName: string, listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  approvePendingPurchase(): void {
    this.updateSubscription({});
  }

  expireSubscription(): void {
    this.updateSubscription({ expiresAt: Date.now(), willRenew: false });
  }

  private async simulateRequest(): Promise<StoreScenario> {
    const scenario = this.getScenario();
    if (scenario === 'error') throw new Error('the store scenario is "error"');
    if (scenario === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return scenario;
  }

  private listPurchases(isIncluded: (subscription: FakeSubscription) => boolean): StorePurchase[] {
    const subscription = this.readSubscription();
    return subscription && isIncluded(subscription) ? [convertToPurchase(subscription)] : [];
  }

  private createSubscription(
    productId: string,
    state: FakeSubscription['state'],
  ): FakeSubscription {
    const now = Date.now();
    const subscription = {
      subscriptionId: Math.random().toString(36).slice(2),
      productId,
      state,
      purchasedAt: now,
      expiresAt: now + (productId === YEARLY_PRODUCT_ID ? 365 : 30) * DAY_MS,
      updatedAt: now,
      willRenew: true,
    };
    this.writeSubscription(subscription);
    return subscription;
  }

  /** Delivers the changed subscription as a new unfinished purchase. */
  private updateSubscription(changes: Partial<FakeSubscription>): void {
    const subscription = this.readSubscription();
    if (!subscription) return;
    this.writeSubscription({
      ...subscription,
      ...changes,
      state: 'unfinished',
      updatedAt: Date.now(),
    });
    this.notifyListeners();
  }

  private readSubscription(): FakeSubscription | null {
    return JSON.parse(this.storage.getItem(STORAGE_KEY) ?? 'null') as FakeSubscription | null;
  }

  private writeSubscription(subscription: FakeSubscription): void {
    this.storage.setItem(STORAGE_KEY, JSON.stringify(subscription));
  }
}
