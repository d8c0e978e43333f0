import type { FastifyReply, FastifyRequest } from 'fastify';
import type { default as Provider, Interaction } from 'oidc-provider';

import type { Services } from '../services';
import { hashSecret } from './bearer';
import { checkCredentials } from './credentials';
import { activeIdentity, type Identity } from './identities';
import { companyChoicePage, signInPage } from './pages/forms';
import { pageLanguageOf } from './pages/language';
import { signInExpiredPage } from './pages/notices';
import { postedField, sendPage } from './pages/serving';
import { WORDS } from './pages/words';

/** Which accounts' passwords were given in this interaction, and when. */
interface Proof {
  passwords: string[];
  seconds: number;
}

/** Changes with the password, so that a reset also stops a sign-in that is under way. */
const passwordMarkOf = ({ id, passwordHash }: Identity): string => hashSecret(id + passwordHash);

/** Found by a cookie that only this browser has, and that other sites' forms don't carry. */
const interactionOf = (
  provider: Provider,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Interaction | undefined> =>
  provider.interactionDetails(request.raw, reply.raw).catch((error: Error) => {
    if (error.name === 'SessionNotFound') return undefined;
    throw error;
  });

/** Shows the sign-in form, and on the right password hands the browser back to oidc-provider. */
export async function answerSignInForm(
  services: Services,
  provider: Provider,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const interaction = await interactionOf(provider, request, reply);
  if (!interaction) return sendPage(reply, 400, signInExpiredPage(pageLanguageOf(request)));
  const { ui_locales: locales, login_hint: hint } = interaction.params as Record<string, string | undefined>;
  const language = pageLanguageOf(request, locales);
  if (request.method !== 'POST') return sendPage(reply, 200, signInPage(language, hint ?? ''));

  async function finish(accountId: string, { seconds }: Proof): Promise<FastifyReply> {
    const result = { login: { accountId, ts: seconds, remember: false } };
    return reply.redirect(await provider.interactionResult(request.raw, reply.raw, result), 303);
  }

  const earlier = interaction.result?.proof as Proof | undefined;
  const chosen = earlier && (await activeIdentity(services, postedField(request, 'account')));
  if (chosen && earlier.passwords.includes(passwordMarkOf(chosen))) return finish(chosen.id, earlier);

  const email = postedField(request, 'email');
  const verdict = await checkCredentials(services, email, postedField(request, 'password'));
  const words = WORDS[language];
  if (verdict.outcome === 'throttled') {
    void reply.header('retry-after', verdict.minutes * 60);
    return sendPage(reply, 429, signInPage(language, email, words.throttled(verdict.minutes)));
  }
  if (verdict.outcome !== 'accepted') {
    const problem = verdict.outcome === 'left' ? words.employmentEnded : words.wrongCredentials;
    return sendPage(reply, 403, signInPage(language, email, problem));
  }

  const proof: Proof = {
    passwords: verdict.identities.map(passwordMarkOf),
    seconds: Math.floor(Date.parse(services.now()) / 1000),
  };
  if (verdict.identities.length === 1) return finish(verdict.identities[0]!.id, proof);
  await provider.interactionResult(request.raw, reply.raw, { proof });
  return sendPage(reply, 200, companyChoicePage(language, verdict.identities));
}
