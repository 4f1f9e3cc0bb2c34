import { definePage } from '../pages/page.js';

const show = definePage(import.meta.url, {
  template: 'joinPage.mustache',
  stylesheet: 'joinPage.css',
});

/** Where an invite link lands. It is the same for everyone: the browser alone reads the code. */
export const showJoinPage = (language, t) =>
  show({ ...t('people:joinPage', { returnObjects: true }), language });
