import type { KeyObject } from 'node:crypto';
import { planOf } from '@porescore/core/premium';
import { SignJWT } from 'jose';
import {
  InvalidReceipt,
  StoreUnavailable,
  type StoreGateway,
  type StoreReport,
  type SubscriptionKey,
} from '../report';
import { callStore, readReply } from '../store-call';
import {
  APPLE_STATUS,
  notificationShape,
  renewalShape,
  statusesShape,
  transactionShape,
} from './payloads';
import { subscriptionKeyOf, refundEvent, reportOf, termEvent } from './reports';
import { readSigned } from './signed-data';

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  productionUrl: string;
  sandboxUrl: string;
  rootFingerprint: string;
  acceptsSandbox: boolean;
}

const NAME = 'The App Store';
const TOKEN_SECONDS = 300;
const UNKNOWN_TRANSACTION = /"errorCode":\s*(4040005|4040010)\b/;

/** These carry the subscription's latest transaction. */
const TERM_NOTIFICATIONS = new Set([
  'SUBSCRIBED',
  'DID_RENEW',
  'DID_FAIL_TO_RENEW',
  'GRACE_PERIOD_EXPIRED',
  'EXPIRED',
  'RENEWAL_EXTENDED',
  'OFFER_REDEEMED',
  'DID_CHANGE_RENEWAL_PREF',
  'DID_CHANGE_RENEWAL_STATUS',
]);

/** These may carry an earlier transaction. The value says whether it is now refunded. */
const REFUND_NOTIFICATIONS = new Map([
  ['REFUND', true],
  ['REVOKE', true],
  ['REFUND_REVERSED', false],
]);

export class AppStore implements StoreGateway {
  constructor(
    private readonly settings: AppStoreSettings,
    private readonly now: () => Date,
  ) {}

  async readReceipt(receipt: string): Promise<StoreReport> {
    const bought = await this.readTransaction(receipt);
    if (!planOf(bought.productId)) throw new InvalidReceipt('The receipt is for another product.');
    if (bought.environment === 'Sandbox' && !this.settings.acceptsSandbox) {
      throw new InvalidReceipt('This server does not accept sandbox purchases.');
    }

    const key = subscriptionKeyOf(bought);
    const listed = await this.readStatus(key);
    if (!listed) {
      // The phone must be able to finish an old transaction that the store has forgotten.
      if (bought.expiresDate <= this.now().getTime()) return { key, events: [] };
      throw new StoreUnavailable(`${NAME} does not list the subscription yet`);
    }

    const { latest, status, report } = listed;
    // Calling this lapsed would let the phone finish a purchase that has granted nothing yet.
    if (status !== APPLE_STATUS.active && bought.purchaseDate > latest.purchaseDate) {
      throw new StoreUnavailable(`${NAME} does not list the newest purchase yet`);
    }
    return report;
  }

  async readAgain(key: SubscriptionKey): Promise<StoreReport> {
    const listed = await this.readStatus(key);
    if (!listed) throw new StoreUnavailable(`${NAME} does not list the subscription`);
    return listed.report;
  }

  /** Gives nothing for a genuine notification that has no bearing on premium. */
  async readNotification(signedPayload: string) {
    const { rootFingerprint, bundleId, appId, acceptsSandbox } = this.settings;
    const notification = await readSigned(signedPayload, notificationShape, rootFingerprint);
    const { notificationType: type, subtype, notificationUUID, signedDate, data } = notification;
    if (!data) return undefined;

    const isProduction = data.environment === 'Production';
    if (data.bundleId !== bundleId || (isProduction && data.appAppleId !== appId)) {
      throw new InvalidReceipt('The notification is for another app.');
    }
    const refunded = REFUND_NOTIFICATIONS.get(type);
    const matters = TERM_NOTIFICATIONS.has(type) || refunded !== undefined;
    if (!matters || !data.signedTransactionInfo || !(isProduction || acceptsSandbox)) {
      return undefined;
    }

    const transaction = await this.readTransaction(data.signedTransactionInfo);
    if (!planOf(transaction.productId)) return undefined;
    const renewal = data.signedRenewalInfo
      ? await readSigned(data.signedRenewalInfo, renewalShape, rootFingerprint)
      : undefined;
    const event =
      refunded === undefined
        ? termEvent(transaction, renewal, data.status, signedDate)
        : refundEvent(transaction, refunded, signedDate);
    return {
      report: reportOf(transaction, event),
      cause: `notification ${subtype ? `${type}/${subtype}` : type} ${notificationUUID}`,
    };
  }

  private async readTransaction(jws: string) {
    const transaction = await readSigned(jws, transactionShape, this.settings.rootFingerprint);
    if (transaction.bundleId !== this.settings.bundleId) {
      throw new InvalidReceipt('The receipt is for another app.');
    }
    return transaction;
  }

  private async readStatus({ environment, originalTransactionId }: SubscriptionKey) {
    const { productionUrl, sandboxUrl, rootFingerprint } = this.settings;
    const host = environment === 'production' ? productionUrl : sandboxUrl;
    const reply = await callStore(
      NAME,
      `${host}/inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`,
      { headers: { authorization: `Bearer ${await this.signToken()}` } },
    );
    if (reply.status === 404 && UNKNOWN_TRANSACTION.test(reply.body)) return undefined;
    const entry = readReply(NAME, reply, statusesShape)
      .data.flatMap((group) => group.lastTransactions)
      .find((last) => last.originalTransactionId === originalTransactionId);
    if (!entry) return undefined;

    const [latest, renewal] = await Promise.all([
      this.readTransaction(entry.signedTransactionInfo),
      readSigned(entry.signedRenewalInfo, renewalShape, rootFingerprint),
    ]).catch((cause: unknown) => {
      throw new StoreUnavailable(`${NAME} sent a status that cannot be verified`, { cause });
    });
    const reportedAt = Math.max(latest.signedDate, renewal.signedDate);
    const report = reportOf(latest, termEvent(latest, renewal, entry.status, reportedAt));
    return { latest, status: entry.status, report };
  }

  private signToken(): Promise<string> {
    const { bundleId, issuerId, keyId, privateKey } = this.settings;
    const issuedAt = Math.floor(this.now().getTime() / 1000);
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_SECONDS)
      .sign(privateKey);
  }
}
