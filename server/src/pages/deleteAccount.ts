import {
  CODE_DIGIT_COUNT,
  codeRequestSchema,
  codeVerificationSchema,
  PUBLIC_PAGES,
} from '@goodspoke/core';
import express, { type ErrorRequestHandler, type Response, Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { createErrorHandler } from '../middleware/errorResponses';
import { deleteAccountWithCode } from '../services/accountDeletionByCode';
import { sendOneTimeCode } from '../services/oneTimeCodes';
import { renderTemplate } from '../templates';
import { RULE_THRESHOLDS } from './rules';
import { sendPage } from './sendPage';

const MAX_FORM_BODY_BYTES = 4096;

const FIELDS = {
  email: {
    label: 'Your sign-in e-mail address',
    inputMode: 'email',
    autocomplete: 'email',
  },
  code: {
    label: `${CODE_DIGIT_COUNT}-digit code`,
    inputMode: 'numeric',
    autocomplete: 'one-time-code',
  },
};

const DELETED_MESSAGE = {
  title: 'Your account has been deleted',
  paragraphs: [
    'Your profile, your rides and your team membership are gone. Thank you for riding with us.',
    'To remove the rides stored on your phone too, uninstall the Goodspoke app.',
  ],
  link: PUBLIC_PAGES.home,
};
const NO_ACCOUNT_MESSAGE = {
  title: 'There’s no account for that address',
  paragraphs: [
    'Either the account has already been deleted, or you sign in with a different address. Your sign-in address may not be the one you gave for prize notices.',
  ],
  link: { ...PUBLIC_PAGES.deleteAccount, title: 'Try another address' },
};

const typedTextSchema = z.string().catch('');
const typedValuesSchema = z
  .object({ email: typedTextSchema, code: typedTextSchema })
  .prefault({ email: '', code: '' });

type FormTemplateName = 'deletionRequest' | 'deletionConfirmation';
type FormErrors = Partial<Record<'email' | 'code' | 'form', string[]>>;

function renderField(name: keyof typeof FIELDS, value: string, errors: FormErrors): string {
  const error = errors[name]?.[0];
  return renderTemplate('pages/field', {
    ...FIELDS[name],
    name,
    value,
    error,
    isInvalid: error !== undefined,
  });
}

/** The forms need no CSRF token: there is no cookie, and only the e-mailed code authorises deletion. */
export function createDeleteAccountRouter(dependencies: Dependencies): Router {
  const { organiser } = dependencies.config;

  function sendForm(
    response: Response,
    templateName: FormTemplateName,
    errors: FormErrors = {},
  ): void {
    const { email, code } = typedValuesSchema.parse(response.req.body);
    sendPage(response, organiser, templateName, {
      title: PUBLIC_PAGES.deleteAccount.title,
      ...RULE_THRESHOLDS,
      emailFieldHtml: renderField('email', email, errors),
      // A successful request has replaced the typed code.
      codeFieldHtml: renderField('code', response.statusCode === 200 ? '' : code, errors),
      formError: errors.form?.[0],
    });
  }

  function createFormErrorHandler(templateName: FormTemplateName): ErrorRequestHandler {
    return createErrorHandler(dependencies.logger, (response, { status, userMessage }) => {
      sendForm(response, templateName, { [status === 401 ? 'code' : 'form']: [userMessage] });
    });
  }

  const parseFormBody = express.urlencoded({ limit: MAX_FORM_BODY_BYTES });
  const router = Router();
  router
    .route('/')
    .get((_request, response) => sendForm(response, 'deletionRequest'))
    .post(parseFormBody, async (request, response) => {
      const { data, error } = codeRequestSchema.safeParse(typedValuesSchema.parse(request.body));
      if (error) {
        return sendForm(response.status(400), 'deletionRequest', z.flattenError(error).fieldErrors);
      }
      await sendOneTimeCode(dependencies, 'delete_account', data.email, request.ip ?? '');
      sendForm(response, 'deletionConfirmation');
    })
    .post(createFormErrorHandler('deletionRequest'));
  router
    .route('/confirm')
    .get((_request, response) => sendForm(response, 'deletionConfirmation'))
    .post(parseFormBody, async (request, response) => {
      const { data, error } = codeVerificationSchema.safeParse(
        typedValuesSchema.parse(request.body),
      );
      if (error) {
        return sendForm(
          response.status(400),
          'deletionConfirmation',
          z.flattenError(error).fieldErrors,
        );
      }
      const isDeleted = await deleteAccountWithCode(dependencies, data);
      sendPage(response, organiser, 'message', isDeleted ? DELETED_MESSAGE : NO_ACCOUNT_MESSAGE);
    })
    .post(createFormErrorHandler('deletionConfirmation'));
  return router;
}
