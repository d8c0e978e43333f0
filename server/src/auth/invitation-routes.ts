import type { Routes } from '../http/routes';
import { INVITATION_PATH, inviteeWith, setFirstPassword } from './invitations';
import { invitationPage } from './pages/forms';
import { pageLanguageOf } from './pages/language';
import { linkSpentPage, passwordSavedPage } from './pages/notices';
import { postedField, sendPage, servePages } from './pages/serving';
import { WORDS } from './pages/words';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, passwordFault } from './passwords';

export const invitationRoutes: Routes = async (api, services) => {
  await servePages(api);

  // Opening the link does not spend it, since mail scanners open links too.
  api.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: `${INVITATION_PATH}/:token`,
    async handler(request, reply) {
      const language = pageLanguageOf(request);
      const invitee = await inviteeWith(services, request.params.token);
      if (!invitee) return sendPage(reply, 410, linkSpentPage(language));
      if (request.method !== 'POST') return sendPage(reply, 200, invitationPage(language, invitee));

      const password = postedField(request, 'password');
      const fault = passwordFault(password, invitee.workEmail);
      if (fault) {
        const { passwordLength, passwordGuessable } = WORDS[language];
        const problem =
          fault === 'length' ? passwordLength(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH) : passwordGuessable;
        return sendPage(reply, 422, invitationPage(language, invitee, problem));
      }
      return (await setFirstPassword(services.db, invitee, password))
        ? sendPage(reply, 200, passwordSavedPage(language, invitee.workEmail))
        : sendPage(reply, 410, linkSpentPage(language));
    },
  });
};
