import { randomInt, randomUUID } from 'node:crypto';
import { PRODUCT_IDS, type Plan } from '@porescore/core/premium';

export const BUNDLE_ID = 'com.example.porescore';
export const APP_ID = 1234567890;
const DAY = 24 * 60 * 60 * 1000;
const PERIOD = { monthly: 30 * DAY, yearly: 365 * DAY };

export interface Period {
  transactionId: string;
  productId: string;
  purchaseDate: number;
  expiresDate: number;
  appAccountToken?: string;
  revocationDate?: number;
}

export interface Order {
  buyerId?: string;
  plan?: Plan;
  environment?: 'Production' | 'Sandbox';
}

const newId = () => String(randomInt(2 ** 47));

/** One Apple ID's subscription, as the App Store keeps and signs it. */
export class AppleSubscription {
  readonly id = newId();
  readonly environment: string;
  latest: Period;
  autoRenews = true;
  isInBillingRetry = false;
  graceEndsAt?: number;

  constructor(
    private readonly sign: (payload: object) => Promise<string>,
    private readonly now: () => number,
    order: Order,
  ) {
    this.environment = order.environment ?? 'Production';
    this.latest = { ...this.newPeriod(order), transactionId: this.id };
  }

  /** A renewal, an upgrade or a fresh purchase: all keep the original transaction ID. */
  charge(order: Order = { buyerId: this.latest.appAccountToken }): void {
    this.latest = this.newPeriod(order);
    this.autoRenews = true;
    this.isInBillingRetry = false;
    this.graceEndsAt = undefined;
  }

  failToRenew(graceDays?: number): void {
    this.isInBillingRetry = true;
    this.graceEndsAt = graceDays && this.latest.expiresDate + graceDays * DAY;
  }

  refund(period = this.latest): void {
    period.revocationDate = this.now();
  }

  get status(): number {
    if (this.latest.revocationDate) return 5;
    if (this.now() < this.latest.expiresDate) return 1;
    if (this.now() < (this.graceEndsAt ?? 0)) return 4;
    return this.isInBillingRetry ? 3 : 2;
  }

  transaction(period = this.latest) {
    return {
      ...period,
      originalTransactionId: this.id,
      bundleId: BUNDLE_ID,
      environment: this.environment,
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      signedDate: this.now(),
    };
  }

  receipt(changes: object = {}): Promise<string> {
    return this.sign({ ...this.transaction(), ...changes });
  }

  async signedState(period = this.latest) {
    const { status } = this;
    const [signedTransactionInfo, signedRenewalInfo] = await Promise.all([
      this.sign(this.transaction(period)),
      this.sign({
        originalTransactionId: this.id,
        productId: this.latest.productId,
        environment: this.environment,
        autoRenewStatus: Number(this.autoRenews),
        isInBillingRetryPeriod: this.isInBillingRetry,
        gracePeriodExpiresDate: this.graceEndsAt,
        signedDate: this.now(),
      }),
    ]);
    return { status, signedTransactionInfo, signedRenewalInfo };
  }

  /** `name` is TYPE or TYPE/SUBTYPE. */
  async notification(name: string, options: { period?: Period; data?: object } = {}) {
    const [notificationType, subtype] = name.split('/');
    return this.sign({
      notificationType,
      subtype,
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate: this.now(),
      data: {
        bundleId: BUNDLE_ID,
        appAppleId: this.environment === 'Production' ? APP_ID : undefined,
        environment: this.environment,
        ...(await this.signedState(options.period)),
        ...options.data,
      },
    });
  }

  private newPeriod({ buyerId, plan = 'monthly' }: Order): Period {
    return {
      transactionId: newId(),
      productId: PRODUCT_IDS[plan],
      purchaseDate: this.now(),
      expiresDate: this.now() + PERIOD[plan],
      appAccountToken: buyerId,
    };
  }
}
