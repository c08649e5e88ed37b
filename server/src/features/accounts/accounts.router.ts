import type { ApiRouter } from '../../http/apiRouter.ts';
import { getBearerToken } from '../../http/authentication.ts';
import { accountOperations } from './accounts.schema.ts';
import type { AppleSignInService } from './appleSignIn.service.ts';
import type { DeletionService } from './deletion.service.ts';
import type { MagicLinkService } from './magicLink.service.ts';
import type { ProfileService } from './profiles.service.ts';
import type { SessionService } from './sessions.service.ts';

export interface AccountServices {
  profiles: ProfileService;
  sessions: SessionService;
  magicLink: MagicLinkService;
  appleSignIn: AppleSignInService;
  deletion: DeletionService;
}

export function registerAccountRoutes(api: ApiRouter, services: AccountServices): void {
  api.handle(accountOperations.requestMagicLink, async ({ body, response }) => {
    await services.magicLink.sendSignInMail(body);
    response.status(202).end();
  });

  api.handle(accountOperations.verifySignIn, async ({ body, response }) => {
    response.json(await services.magicLink.verifySignIn(body));
  });

  api.handle(accountOperations.createAppleNonce, async ({ response }) => {
    response.json({ nonce: await services.appleSignIn.createNonce() });
  });

  api.handle(accountOperations.signInWithApple, async ({ body, response }) => {
    response.json(await services.appleSignIn.signIn(body));
  });

  api.handle(accountOperations.signOut, async ({ request, response }) => {
    await services.sessions.revokeSession(getBearerToken(request));
    response.status(204).end();
  });

  api.handle(accountOperations.getProfile, ({ caller, response }) => {
    response.json(caller);
  });

  api.handle(accountOperations.updateProfile, async ({ caller, body, response }) => {
    response.json(await services.profiles.updateProfile(caller.id, body));
  });

  api.handle(accountOperations.deleteAccount, async ({ caller, response }) => {
    await services.deletion.requestDeletion(caller.id);
    response.status(204).end();
  });
}
