import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { PHONE } from '@punchline/dev/testing/browser.js';
import { accessibilityFaults } from './support/accessibility.js';
import {
  button,
  choose,
  field,
  fillIn,
  openFromMore,
  openTab,
  tap,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leadRow, leadsOf, openLead } from './support/leads.js';

const clockIn = (person) =>
  person.post('/clock-events', { type: 'in', source: 'online', clientId: randomUUID() });

async function shared(page, label) {
  await tap(page, label);
  return page.evaluate(() => navigator.clipboard.readText());
}

const permissions = ['clipboard-read', 'clipboard-write'];

test('an enquiry sent without JavaScript reaches the person who is clocked in', async ({
  openApp,
  browser,
  company: { admin, hire, team },
}) => {
  const colleague = await hire('Cal Cole', { teamId: team.id });
  await clockIn(colleague);
  const page = await openApp(admin, { permissions });
  await openFromMore(page, 'Web forms');
  await tap(page, 'Add a web form');
  await fillIn(page, { Heading: 'Get a quote' });
  await choose(page, 'Leads go to', 'Sales');
  await tap(page, 'Save');
  const link = await shared(page, 'Share link');
  expect(await accessibilityFaults(page)).toEqual([]);
  const phone = await openApp(colleague);
  await openTab(phone, 'Leads');

  const visitor = await browser.newPage({ ...PHONE, javaScriptEnabled: false });
  await visitor.goto(link);
  await fillIn(visitor, { 'Your name': 'Zoë Hart', 'How can we help?': 'Six blinds' });
  await tap(visitor, 'Send enquiry');
  await expect(
    text(visitor, 'Enter a phone number or an email, so that we can reply.'),
  ).toBeVisible();
  await field(visitor, 'Phone').fill('202 555 0143');
  await tap(visitor, 'Send enquiry');
  await expect(text(visitor, 'Thank you')).toBeVisible();

  await openLead(phone, 'Zoë Hart');
  await expect(text(phone, 'Six blinds')).toBeVisible();
  await expect(
    text(phone, 'Assigned to Cal Cole: clocked in, and next in turn in Sales'),
  ).toBeVisible();

  await page.getByRole('switch', { name: 'Taking enquiries' }).click();
  await expect(text(page, 'Visitors are told that the form is closed.')).toBeVisible();
  await visitor.goto(link);
  await expect(text(visitor, 'This form is closed')).toBeVisible();
  await visitor.close();
});

test("the business's own site can embed the form, or post a form of its own", async ({
  openApp,
  server,
  page: visitor,
  company: { admin },
}) => {
  const { id, key } = await admin.post('/lead-forms', { name: 'Get a quote' });
  const page = await openApp(admin, { path: `/web-forms/${id}`, permissions });
  const html = `${await shared(page, 'Share code')}
    <form method="post" action="${server.url}/f/${key}">
      <input name="name" value="Yan Ito"><button>Ask us</button>
    </form>`;
  const site = http.createServer((request, response) =>
    response.setHeader('Content-Type', 'text/html').end(html),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  await visitor.goto(`http://127.0.0.1:${site.address().port}`);
  site.close();

  const frame = visitor.frameLocator('iframe');
  await frame.getByRole('link', { name: 'Español' }).click();
  await fillIn(frame, { 'Tu nombre': 'Zoë Hart', Correo: 'zoe@example.com' });
  await tap(frame, 'Enviar consulta');
  await expect(text(frame, 'Gracias')).toBeVisible();

  // Straight after a scroll, Chromium can send a click to the frame that was at that spot.
  await button(visitor, 'Ask us').press('Enter');
  await expect(text(visitor, 'Thank you')).toBeVisible();
  expect((await leadsOf(admin)).map(({ name }) => name)).toEqual(['Yan Ito', 'Zoë Hart']);
});

test('"Assign automatically" gives a new lead to someone at work in the chosen team', async ({
  openApp,
  company: { admin, supervisor },
}) => {
  await admin.post('/teams', { name: 'Fitting' });
  await clockIn(supervisor);
  const page = await openApp(admin);
  await openTab(page, 'Leads');
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Zoë Hart' });
  await expect(button(page, /^Team: /)).toBeHidden();
  await choose(page, 'Owner', 'Assign automatically');
  await choose(page, 'Team', 'Sales');
  await tap(page, 'Save');
  await expect(leadRow(page, 'Zoë Hart')).toContainText('Sam Super');
});
