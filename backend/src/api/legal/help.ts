import { MANAGE_URLS } from '@porescore/core/premium';
import { html } from './html';
import type { Page } from './layout';

const stores = html`<a href="${MANAGE_URLS.apple}">the App Store</a> or
  <a href="${MANAGE_URLS.google}">Google Play</a>`;

export const support: Page = {
  title: 'Support',
  body: ({ contact }) => html`
    <p>Write to ${contact}, and give your handle. Never send your password or card details.</p>

    <h2>I paid, but I do not have Premium</h2>
    <p>
      Open Pore Score while online: a purchase that was cut short is sent again by itself. If that
      does not help, open Premium from Settings and tap Restore purchases. Premium stays with the
      account that bought it, so sign in to that one.
    </p>

    <h2>Cancelling, changing plan and refunds</h2>
    <p>The store that took your payment handles these: ${stores}.</p>

    <h2>I forgot my password</h2>
    <p>Write to us from your account’s email address, and we will reset it.</p>

    <h2>A product is wrong, or someone is abusive</h2>
    <p>
      Use Report on the product, post, review or profile, and a moderator will look at it. You can
      also block a member from their profile.
    </p>
  `,
};

export const deleteAccount: Page = {
  title: 'Delete your account',
  body: ({ contact }) => html`
    <p>
      <b>Deleting your account does not cancel a subscription.</b> Cancel it first in ${stores}, or
      the store will go on charging you.
    </p>
    <ol>
      <li>Sign in, in the app or <a href="/">in this browser</a>.</li>
      <li>Open Profile, then Settings.</li>
      <li>Choose Delete account, and confirm.</li>
    </ol>
    <p>If you cannot sign in, write to ${contact} from your account’s email address.</p>

    <h2>What is deleted</h2>
    <p>
      At once and for good: your profile, sign-in details, scans, shelf, routines, reviews, posts,
      photos, follows, contact hashes, subscription records and unnamed products.
    </p>

    <h2>What stays</h2>
    <p>
      Products that you named stay for other members, with no link to you. Backups of the server
      hold your data until they are replaced. The store keeps its own record of your payments. An
      Apple sign-in token is kept, apart from your account, while we ask Apple to revoke it.
    </p>
  `,
};
