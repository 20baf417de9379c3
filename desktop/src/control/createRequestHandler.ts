import express, { type Express, type Router } from 'express';

import type { Companion } from '../types';
import { controlCommandSchema, runCommand } from './commands';
import type { PageLinks } from './PageLinks';
import { isSameOrigin, isValidToken, SECURITY_HEADERS } from './requestGuards';
import type { ControlAccess } from './types';

interface RequestHandlerOptions {
  access: ControlAccess;
  companion: Companion;
  pageDirectory: string;
  pageLinks: PageLinks;
  onQuit: () => void;
}

export function createRequestHandler(options: RequestHandlerOptions): Express {
  const { access, pageDirectory, pageLinks } = options;
  const app = express();
  // In any other environment Express sends stack traces to the client.
  app.set('env', 'production');
  app.use((request, response, next) => {
    response.set(SECURITY_HEADERS);
    if (isSameOrigin(request, access)) next();
    else response.sendStatus(403);
  });
  app.get('/open/:code', (request, response) => {
    response.redirect(pageLinks.redeemCode(request.params.code));
  });
  app.use('/api', createApiRouter(options));
  app.use(express.static(pageDirectory));
  return app;
}

function createApiRouter(options: RequestHandlerOptions): Router {
  const { access, companion, pageLinks, onQuit } = options;
  const router = express.Router();
  router.use((request, response, next) => {
    if (isValidToken(request.headers.authorization?.replace(/^Bearer /, ''), access)) next();
    else response.sendStatus(401);
  });
  router.post('/page-links', (_request, response) => {
    response.json({ pageLink: pageLinks.createLink() });
  });
  router.post('/commands', express.json(), (request, response) => {
    const { data: command } = controlCommandSchema.safeParse(request.body);
    // Quitting closes every connection, so it waits for the end of this response.
    if (command) runCommand(command, companion, () => response.once('close', onQuit));
    response.sendStatus(command ? 204 : 400);
  });
  return router;
}
