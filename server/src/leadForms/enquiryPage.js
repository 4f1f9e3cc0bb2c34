import { LANGUAGES } from '@punchline/rules/languages';
import { translatorFor } from '../i18n.js';
import { definePage } from '../pages/page.js';
import { OWN_PAGE, TRAP } from './posted.js';

const show = definePage(import.meta.url, {
  template: 'enquiryPage.mustache',
  stylesheet: 'enquiryPage.css',
  embeddable: true,
});

const FIELDS = [
  { name: 'name', type: 'text', autocomplete: 'name', required: true },
  { name: 'company', type: 'text', autocomplete: 'organization', onlyIfPosted: true },
  { name: 'phone', type: 'tel', autocomplete: 'tel' },
  { name: 'email', type: 'email', autocomplete: 'email' },
  { name: 'notes' },
];

/** The replies that a visitor can get from `form`, which is undefined for an unknown key. */
export function pagesOf(form, { language, embed }) {
  const t = translatorFor(language);
  const organisation = form?.organisationName;

  function page(status, heading, view) {
    const title = [heading, organisation].filter(Boolean).join(' · ');
    return show({ language, embed, organisation, title, heading, ...view }, status);
  }

  const formWith = (typed, errors) => ({
    fields: FIELDS.filter(({ name, onlyIfPosted }) => !onlyIfPosted || typed[name]).map(
      (field) => ({
        ...field,
        label: t(`leadForms:page.fields.${field.name}`),
        value: typed[field.name],
        error: errors[field.name],
      }),
    ),
    trap: TRAP,
    trapLabel: t('leadForms:page.trap'),
    ownPage: OWN_PAGE,
    send: t('leadForms:page.send'),
    languagesLabel: t('leadForms:page.languages'),
    languages: LANGUAGES.map((code) => ({
      code,
      label: translatorFor(code)('leadForms:page.language'),
      href: `?lang=${code}${embed ? '&embed=1' : ''}`,
      isCurrent: code === language,
    })),
  });

  return {
    blank: () =>
      page(200, form.name, { message: t('leadForms:page.intro'), form: formWith({}, {}) }),
    /** The form again, with all that was typed. */
    notSent: (status, cause, typed, errors = {}) =>
      page(status, form.name, {
        problem: t(`leadForms:page.notSent.${cause}`),
        form: formWith(typed, errors),
      }),
    thanks: () =>
      page(200, t('leadForms:page.thanks'), { isSent: true, message: t('leadForms:page.sent') }),
    closed: () =>
      page(404, t('leadForms:page.closed'), { message: t('leadForms:page.closedHelp') }),
  };
}
