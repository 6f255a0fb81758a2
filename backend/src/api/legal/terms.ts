import { FREE_SCANS, WINDOW_DAYS } from '@porescore/core/allowance';
import { MANAGE_URLS } from '@porescore/core/premium';
import { DISCLAIMER, RATINGS_CAVEAT } from '@porescore/core/wording';
import { html } from './html';
import type { Page } from './layout';

export const terms: Page = {
  title: 'Terms of use',
  body: ({ name, contact }) => html`
    <p>Pore Score is run by ${name}. By creating an account you agree to these terms.</p>

    <h2>What a Pore Score is</h2>
    <p>${DISCLAIMER} ${RATINGS_CAVEAT}</p>
    <p>
      A label can be misread, and a formula can change. Check the pack itself, above all if you have
      an allergy, and ask a doctor or pharmacist about your skin.
    </p>

    <h2>Free use and Premium</h2>
    <ul>
      <li>A free account has ${FREE_SCANS} scans in any ${WINDOW_DAYS} days.</li>
      <li>
        Premium lifts that limit and adds ingredient notes. It is a monthly or yearly subscription,
        at the price shown before you buy, charged by your phone’s store.
      </li>
      <li>
        It renews by itself unless you cancel at least 24 hours before the period ends. Cancel in
        <a href="${MANAGE_URLS.apple}">the App Store</a> or
        <a href="${MANAGE_URLS.google}">Google Play</a>. Premium then lasts to the end of the
        period.
      </li>
      <li>Refunds are the store’s decision. Refunding the current period ends Premium.</li>
      <li>A subscription belongs to one account.</li>
      <li>Deleting the app or your account does not cancel a subscription.</li>
    </ul>

    <h2>What you post</h2>
    <p>
      Your reviews, posts and photos stay yours, and you allow us to show them in Pore Score.
      Products that you name, with their ingredient lists, are shared with every member and stay
      after you leave.
    </p>
    <p>
      Abusive, hateful, sexual, misleading or unlawful content is not tolerated, nor is spam or
      anything that you have no right to share. You can report content and block members. Moderators
      may hide content or an account that breaks these terms.
    </p>

    <h2>The service</h2>
    <p>
      Pore Score may change or be unavailable at times. Nothing here limits the rights that the law
      gives you as a consumer. An app from the App Store is also covered by
      <a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/"
        >Apple’s standard licence</a
      >.
    </p>
    <p>With any question, write to ${contact}.</p>
  `,
};
