import { emailSchema } from '@porescore/core/contract/account';
import type { Api } from '../../platform/api';
import type { Services } from '../../platform/services';
import { deleteAccount, support } from './help';
import { html } from './html';
import { renderPage, type Operator } from './layout';
import { privacy } from './privacy';
import { terms } from './terms';

const PAGES = {
  '/terms': terms,
  '/privacy': privacy,
  '/support': support,
  '/delete-account': deleteAccount,
};

const UNNAMED = 'the operator of this server';

function readOperator({ env, notice }: Services): Operator {
  const name = env.OPERATOR_NAME?.trim();
  const email = emailSchema.safeParse(env.OPERATOR_EMAIL).data;
  const problems = [
    !name && 'OPERATOR_NAME is not set',
    !email && `OPERATOR_EMAIL is not ${env.OPERATOR_EMAIL ? 'an email address' : 'set'}`,
  ].filter(Boolean);
  if (problems.length > 0) {
    notice(`The terms, privacy and support pages are incomplete: ${problems.join('; ')}.`);
  }
  return {
    name: name || UNNAMED,
    contact: email ? html`<a href="mailto:${email}">${email}</a>` : html`${name || UNNAMED}`,
  };
}

export function registerLegalPages({ app, services }: Api): void {
  const operator = readOperator(services);
  for (const [path, page] of Object.entries(PAGES)) {
    const document = renderPage(page, operator);
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(document),
    );
  }
}
