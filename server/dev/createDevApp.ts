import cors from 'cors';
import express, { json, type Express, type RequestHandler } from 'express';
import { z } from 'zod';
import { handleError } from '../src/http/errorHandler.ts';
import { ApiError } from '../src/http/errors.ts';
import { createFaultInjector, faultConfigSchema } from './faultInjector.ts';
import type { MailLog } from './mailLog.ts';

/** On a computer, the browser preview is the app that a sign-in or share link should open. */
function redirectToPreview(previewUrl: string | undefined): RequestHandler {
  return (request, response, next) => {
    const isDesktopBrowser = /Windows NT|Macintosh|X11/.test(request.get('User-Agent') ?? '');
    if (previewUrl && isDesktopBrowser) response.redirect(previewUrl + request.url);
    else next();
  };
}

/** Puts CORS, the /dev endpoints and fault injection in front of the real app. */
export function createDevApp(app: Express, mailLog: MailLog, previewUrl?: string): Express {
  const faultInjector = createFaultInjector();

  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['ETag', 'Retry-After', 'Content-Range'], maxAge: 600 }))
    .get('/links/*path', redirectToPreview(previewUrl))
    .get('/dev/mail', (_request, response) => {
      response.json(mailLog.mails);
    })
    .put('/dev/faults', json(), (request, response) => {
      const { data: config, error } = faultConfigSchema.safeParse(request.body);
      if (error) throw new ApiError('validation_failed', z.prettifyError(error));
      faultInjector.setFaults(config);
      response.json(config);
    })
    .use(faultInjector.injectFault, app, handleError);
}
