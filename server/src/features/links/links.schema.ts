import { z } from 'zod';
import { defineOperations } from '../../http/operation.ts';

const invalidLinkResponse = {
  description: 'A page that says that the link does not work.',
  contentType: 'text/html',
};

// The handlers check the tokens, so that a truncated link gets a page and not a JSON error.
export const linkOperations = defineOperations({
  getSignInPage: {
    method: 'get',
    path: '/links/sign-in',
    summary: 'Show the page behind the link in a sign-in mail',
    description: 'Opens `podrodze://links/sign-in?token=`. It never consumes the token.',
    access: 'public',
    query: z.object({ token: z.string().optional() }),
    responses: {
      200: { description: 'A page that opens the app.', contentType: 'text/html' },
      404: invalidLinkResponse,
    },
  },
  getSharedRoutePage: {
    method: 'get',
    path: '/links/routes/:token',
    summary: 'Show the page behind a share link',
    description: 'Opens `podrodze://links/routes/<token>`.',
    access: 'public',
    params: z.object({ token: z.string() }),
    responses: {
      200: { description: 'A page that shows the route.', contentType: 'text/html' },
      404: invalidLinkResponse,
    },
  },
  getAppleAppSiteAssociation: {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Associate /links with the iOS app',
    access: 'public',
    responses: { 200: { description: "Apple's association file.", schema: z.looseObject({}) } },
  },
  getAndroidAssetLinks: {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Associate /links with the Android app',
    access: 'public',
    responses: {
      200: { description: 'Digital Asset Links statements.', schema: z.array(z.looseObject({})) },
    },
  },
});
