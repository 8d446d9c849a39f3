import path from 'node:path';
import { HOUR_MS, PUBLIC_PAGES } from '@goodspoke/core';
import express, { type RequestHandler, Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { Dependencies } from '../dependencies';
import { createErrorHandler, rejectUnknownRoute } from '../middleware/errorResponses';
import { SERVER_DIRECTORY } from '../paths';
import { createDeleteAccountRouter } from './deleteAccount';
import { buildHomeContext } from './home';
import { RULE_THRESHOLDS, describeCurrentDraw } from './rules';
import { sendPage } from './sendPage';

const BRAND_DIRECTORY = path.join(SERVER_DIRECTORY, '../brand');

// Omits helmet's upgrade-insecure-requests, which breaks styles and forms on a plain HTTP origin.
// Every URL in the pages is relative, so behind TLS there is nothing to upgrade.
const setPagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    fontSrc: "'self'",
    imgSrc: "'self'",
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

const allowCaching: RequestHandler = (_request, response, next) => {
  // `maxAge` applies only to a response that has no Cache-Control header yet.
  response.removeHeader('Cache-Control');
  next();
};

function createAssetsRouter(): Router {
  return Router()
    .use(allowCaching, express.static(path.join(SERVER_DIRECTORY, 'assets'), { maxAge: HOUR_MS }))
    .get('/logo.svg', (_request, response) => {
      response.sendFile('logo.svg', { root: BRAND_DIRECTORY, maxAge: HOUR_MS });
    });
}

/** Leaves API clients to the JSON 404. */
const rejectUnknownPage: RequestHandler = (request, response, next) =>
  request.accepts('json', 'html') === 'html' ? rejectUnknownRoute(request, response, next) : next();

export function createPagesRouter(dependencies: Dependencies): Router {
  const { organiser } = dependencies.config;
  const { home, privacy, rules, deleteAccount } = PUBLIC_PAGES;
  return Router()
    .use('/assets', createAssetsRouter())
    .use(setPagePolicy)
    .get(home.path, async (_request, response) => {
      sendPage(response, organiser, 'home', {
        title: 'Ride the island trail for local charities',
        ...RULE_THRESHOLDS,
        ...(await buildHomeContext(dependencies)),
      });
    })
    .get(privacy.path, (_request, response) => {
      sendPage(response, organiser, 'privacy', { title: privacy.title, ...RULE_THRESHOLDS });
    })
    .get(rules.path, (_request, response) => {
      sendPage(response, organiser, 'rules', {
        title: rules.title,
        ...RULE_THRESHOLDS,
        ...describeCurrentDraw(dependencies.clock.getTimeMs()),
      });
    })
    .use(deleteAccount.path, createDeleteAccountRouter(dependencies))
    .use(
      rejectUnknownPage,
      createErrorHandler(dependencies.logger, (response, { status, userMessage }) => {
        sendPage(response, organiser, 'message', {
          title: status === 404 ? 'Page not found' : 'Sorry, there’s a problem',
          paragraphs: [userMessage],
          link: home,
        });
      }),
    );
}
