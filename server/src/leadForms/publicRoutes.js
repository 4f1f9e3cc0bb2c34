import {
  answerableEnquirySchema,
  enquiryPageQuery,
  enquirySchema,
} from '@punchline/rules/schemas/leadForms';
import { MINUTE } from '@punchline/rules/time';
import { validate } from '@punchline/rules/validate';
import { rateLimit } from 'express-rate-limit';
import { addressOf } from '../accounts/throttle.js';
import { translatorFor } from '../i18n.js';
import { receiveEnquiry } from './enquiries.js';
import { pagesOf } from './enquiryPage.js';
import { readBody, readPosted } from './posted.js';
import { findFormByKey } from './queries.js';

// It only counts. The route answers, so that the visitor gets their words back.
const countPosts = () =>
  rateLimit({
    windowMs: 10 * MINUTE,
    limit: 30,
    keyGenerator: (request) => `${addressOf(request)} ${request.params.key.slice(0, 64)}`,
    legacyHeaders: false,
    handler: (request, response, next) => next(),
  });

async function answerPost({ context, request, form, pages, t }) {
  const { typed, isBot, isFromOwnPage } = await readPosted(request);
  if (request.rateLimit.used > request.rateLimit.limit)
    return pages.notSent(429, 'tooOften', typed);
  if (isBot) return pages.thanks();

  // Another site may never show our answer, so only our own page insists on a way to reply.
  const { data, fields } = validate(
    isFromOwnPage ? answerableEnquirySchema : enquirySchema,
    typed,
    t,
  );
  if (fields) return pages.notSent(422, 'invalid', typed, fields);
  try {
    receiveEnquiry(context, form, data);
    return pages.thanks();
  } catch (error) {
    context.log.error({ stack: error.stack }, 'enquiry not stored');
    return pages.notSent(503, 'failed', typed);
  }
}

const visit = ({ handle, ...route }) => ({
  ...route,
  path: '/f/:key',
  public: true,
  query: enquiryPageQuery,
  handle({ context, request, params, query: { lang, embed }, language: preferred }) {
    const language = lang ?? preferred;
    const form = findFormByKey(context.db, params.key);
    const pages = pagesOf(form, { language, embed });
    if (!form?.active) return pages.closed();
    return handle({ context, request, form, pages, t: translatorFor(language) });
  },
});

export const enquiryRoutes = [
  visit({ method: 'GET', handle: ({ pages }) => pages.blank() }),
  visit({ method: 'POST', middleware: () => [countPosts(), ...readBody], handle: answerPost }),
];
