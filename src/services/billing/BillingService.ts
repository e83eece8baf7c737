import { type Entitlement, fetchEntitlement, type PlanId, submitPurchase } from '@/api/billing';
import { type ApiClient, hasErrorCode } from '@/api/client';
import { setEntitlement, useEntitlementStore } from '@/stores/entitlementStore';

import { convertProductsToPlans, getProductId, type Plan, PLAN_IDS } from './plans';
import { applyStoreTimeout, INTERACTION_TIMEOUT_MS } from './storeTimeout';
import type { StoreBilling, StorePurchase } from '../../../modules/store-billing';

/**
 * `unconfirmed`: the server could not verify the receipt yet, and it will be submitted again.
 * `rejected`: the server verified it, and it does not grant Pro.
 */
type SubmissionResult = 'granted' | 'unconfirmed' | 'rejected';

export type BillingResult =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'nothingToRestore'
  | Exclude<SubmissionResult, 'granted'>;

/** Purchases through the store and lets the server decide the entitlement. Store errors reject. */
export class BillingService {
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: StoreBilling,
    private readonly api: ApiClient,
  ) {}

  async getPlans(): Promise<Plan[]> {
    const products = await applyStoreTimeout(this.store.getProducts(PLAN_IDS.map(getProductId)));
    return convertProductsToPlans(products);
  }

  async purchase(planId: PlanId): Promise<BillingResult> {
    // After a reinstall the account may still be subscribed, and must not be charged twice.
    const restoreResult = await this.restoreActivePurchases();
    if (restoreResult === 'restored' || restoreResult === 'unconfirmed') return restoreResult;
    // A payment that completes after the timeout is still submitted.
    return applyStoreTimeout(this.purchaseAndSubmit(planId), INTERACTION_TIMEOUT_MS);
  }

  async restore(): Promise<BillingResult> {
    const result = await this.restoreActivePurchases();
    if (result === 'restored' || result === 'unconfirmed') return result;
    // Synchronising prompts for a sign-in on iOS, so the cached purchases are tried first.
    const syncResult = await applyStoreTimeout(this.store.syncPurchases(), INTERACTION_TIMEOUT_MS);
    return syncResult === 'cancelled' ? syncResult : this.restoreActivePurchases();
  }

  getEntitlement(): Promise<Entitlement> {
    return this.requestEntitlement(() => fetchEntitlement(this.api));
  }

  /** The store keeps a purchase unfinished until the server has it, also across a reinstall. */
  async submitOutstandingPurchases(): Promise<void> {
    if (useEntitlementStore.getState().hasUnconfirmedPurchase) await this.restoreActivePurchases();
    const purchases = await applyStoreTimeout(this.store.getUnfinishedPurchases());
    if (purchases.length > 0) await this.submitPurchases(purchases);
  }

  private async purchaseAndSubmit(planId: PlanId): Promise<BillingResult> {
    const storeResult = await this.store.purchaseProduct(getProductId(planId));
    if (storeResult.status !== 'purchased') return storeResult.status;
    const result = await this.submitPurchases([storeResult.purchase]);
    return result === 'granted' ? 'purchased' : result;
  }

  private async restoreActivePurchases(): Promise<BillingResult> {
    const purchases = await applyStoreTimeout(this.store.getActivePurchases());
    const result = await this.submitPurchases(purchases);
    if (purchases.length === 0) return 'nothingToRestore';
    return result === 'granted' ? 'restored' : result;
  }

  private async submitPurchases(purchases: StorePurchase[]): Promise<SubmissionResult> {
    const results = await Promise.all(purchases.map((purchase) => this.submitAndFinish(purchase)));
    const hasUnconfirmedPurchase = results.includes('unconfirmed');
    useEntitlementStore.setState({ hasUnconfirmedPurchase });
    if (results.includes('granted')) return 'granted';
    return hasUnconfirmedPurchase ? 'unconfirmed' : 'rejected';
  }

  private async submitAndFinish(purchase: StorePurchase): Promise<SubmissionResult> {
    try {
      const entitlement = await this.requestEntitlement(() => submitPurchase(this.api, purchase));
      // A purchase that stays unfinished is submitted again, so a failure here loses nothing.
      this.store.finishPurchase(purchase.id).catch(() => console.warn('finishPurchase failed'));
      return entitlement.pro ? 'granted' : 'rejected';
    } catch (error) {
      return hasErrorCode(error, 'invalid_receipt') ? 'rejected' : 'unconfirmed';
    }
  }

  /** Serialises the requests, so that a slow response from before a purchase cannot undo it. */
  private requestEntitlement(sendRequest: () => Promise<Entitlement>): Promise<Entitlement> {
    const request = this.lastRequest.then(sendRequest, sendRequest).then((entitlement) => {
      setEntitlement(entitlement);
      return entitlement;
    });
    this.lastRequest = request;
    return request;
  }
}
