import type { KeyObject } from 'node:crypto';
import { planOf } from '@porescore/core/premium';
import { SignJWT } from 'jose';
import { z } from 'zod';
import {
  InvalidReceipt,
  StoreUnavailable,
  type StoreGateway,
  type StoreReport,
  type SubscriptionKey,
} from '../report';
import { callStore, readReply, type StoreReply } from '../store-call';
import { purchaseShape, termEvent } from './purchase';

export interface PlayStoreSettings {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
  acceptsSandbox: boolean;
}

const NAME = 'Google Play';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_SECONDS = 300;
const RENEW_EARLY_SECONDS = 60;
const GONE = 410;
const UNKNOWN_TOKEN = [400, 404];

/** Also keeps a token from acting as part of the path, as `..` would. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

const accessTokenShape = z.object({ access_token: z.string(), expires_in: z.number() });

export class PlayStore implements StoreGateway {
  private access?: { token: string; renewAt: number };

  constructor(
    private readonly settings: PlayStoreSettings,
    private readonly now: () => Date,
  ) {}

  async readReceipt(token: string): Promise<StoreReport> {
    if (!PURCHASE_TOKEN.test(token)) throw new InvalidReceipt('This is not a purchase token.');
    const report = await this.readAgain({
      store: 'google',
      environment: 'production',
      originalTransactionId: token,
    });
    if (report.key.environment === 'sandbox' && !this.settings.acceptsSandbox) {
      throw new InvalidReceipt('This server does not accept sandbox purchases.');
    }
    return report;
  }

  async readAgain(key: SubscriptionKey): Promise<StoreReport> {
    const token = key.originalTransactionId;
    // Taken before the call, so that a slow reply cannot outrank a later one.
    const readAt = this.now().getTime();
    const reply = await this.call('GET', `subscriptionsv2/tokens/${token}`);
    if (reply.status === GONE) return { key, events: [{ kind: 'retired', at: readAt }] };
    if (UNKNOWN_TOKEN.includes(reply.status)) {
      throw new InvalidReceipt('Google Play knows no such purchase in this app.');
    }

    const purchase = readReply(NAME, reply, purchaseShape);
    const { subscriptionState: state, outOfAppPurchaseContext: outOfApp } = purchase;
    const [item] = purchase.lineItems
      .filter(({ productId }) => planOf(productId))
      .sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
    if (!item) throw new InvalidReceipt('The receipt is for another product.');

    const accountIds =
      purchase.externalAccountIdentifiers ?? outOfApp?.expiredExternalAccountIdentifiers;
    const report: StoreReport = {
      key: { ...key, environment: purchase.testPurchase ? 'sandbox' : 'production' },
      events: [],
      buyerId: accountIds?.obfuscatedExternalAccountId,
      predecessorId: purchase.linkedPurchaseToken ?? outOfApp?.expiredPurchaseToken,
    };
    if (state === 'PENDING') return { ...report, isAwaitingPayment: true };
    if (state === 'PENDING_PURCHASE_CANCELED') return report;

    const event = termEvent(state, item, readAt);
    if (!event) throw new StoreUnavailable(`${NAME} reported a state that is not known: ${state}`);
    const isOwed = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      ...report,
      events: [event],
      acknowledge: isOwed ? () => this.acknowledge(item.productId, token) : undefined,
    };
  }

  private async acknowledge(productId: string, token: string): Promise<void> {
    const { status } = await this.call(
      'POST',
      `subscriptions/${productId}/tokens/${token}:acknowledge`,
    );
    if (status >= 300)
      throw new StoreUnavailable(`${NAME} answered ${status} to an acknowledgement`);
  }

  private async call(method: 'GET' | 'POST', path: string): Promise<StoreReply> {
    const { apiUrl, packageName } = this.settings;
    const reply = await callStore(
      NAME,
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        method,
        headers: {
          authorization: `Bearer ${await this.accessToken()}`,
          'content-type': 'application/json',
        },
        body: method === 'POST' ? '{}' : undefined,
      },
    );
    if (reply.status === 401) this.access = undefined;
    return reply;
  }

  private async accessToken(): Promise<string> {
    const seconds = Math.floor(this.now().getTime() / 1000);
    if (this.access && seconds < this.access.renewAt) return this.access.token;

    const { clientEmail, privateKey, tokenUrl } = this.settings;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(seconds)
      .setExpirationTime(seconds + ASSERTION_SECONDS)
      .sign(privateKey);
    const reply = await callStore(NAME, tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const { access_token: token, expires_in: lifetime } = readReply(NAME, reply, accessTokenShape);
    this.access = { token, renewAt: seconds + lifetime - RENEW_EARLY_SECONDS };
    return token;
  }
}
