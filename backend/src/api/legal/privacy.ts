import { html } from './html';
import type { Page } from './layout';

export const privacy: Page = {
  title: 'Privacy policy',
  body: ({ name, contact }) => html`
    <p>
      Your data is held by ${name}, only to provide Pore Score. The app has no advertising,
      analytics or tracking, and your data is not sold.
    </p>

    <h2>What the server stores</h2>
    <ul>
      <li>
        <b>Account:</b> your email and a hash of your password, or the identifier that Apple or
        Google gives us, with a hash of your email and, for Apple, a sign-in token; your sessions;
        and when you accepted the disclaimer.
      </li>
      <li>
        <b>Profile:</b> handle, display name, and an avatar and skin concerns if you add them.
      </li>
      <li><b>Scans:</b> the text of each label, your corrections, the score and the time.</li>
      <li>
        <b>What you make:</b> your shelf, routines, reviews, posts and their photos, and whom you
        follow, block or report.
      </li>
      <li>
        <b>Subscription:</b> the store, its identifier for the purchase, the plan, its dates and
        each change of status. We never see your card.
      </li>
      <li>
        <b>Being found by contacts</b>, if you turn it on: hashes of your own email and phone
        number. A hash hides them from view, but someone who guesses the original can match it.
      </li>
      <li>
        <b>Against abuse:</b> short-lived counts of requests for each account and network address.
      </li>
    </ul>

    <h2>What stays on your phone</h2>
    <p>
      Photos of labels are read on your phone and are never sent. If you look for friends among your
      contacts, only hashes of their emails and numbers are sent; they are compared and discarded.
      The phone also keeps a copy of your data for offline use, until you sign out. Only an
      unconfirmed receipt and the times of unsent scans stay after that.
    </p>

    <h2>Who sees what</h2>
    <ul>
      <li>
        Other members see your handle, name, avatar, favourites, reviews and posts, and your
        follower and following counts. People you follow may be suggested to your followers, who
        also see how many of their friends use a product.
      </li>
      <li>
        Scans and routines are shown only to your followers unless you make them public. Any member
        whom you have not blocked can follow you.
      </li>
      <li>A product that you name is shared with all members. One with no name is private.</li>
      <li>Your email and skin concerns are never shown to other members.</li>
      <li>Moderators see what is reported, and content that they have hidden.</li>
      <li>
        Apple or Google hears from us only when you sign in or buy through them. With a purchase,
        the store is given your account’s random identifier.
      </li>
    </ul>

    <h2>Your choices</h2>
    <p>
      Your data is kept until you <a href="/delete-account">delete your account</a>. For a copy of
      it, a correction or a complaint, write to ${contact}.
    </p>
  `,
};
