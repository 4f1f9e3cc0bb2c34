import { signInSchema } from '@punchline/rules/schemas/accounts';
import { screen, userEvent } from '@testing-library/react-native';
import { FormProvider } from 'react-hook-form';
import { useWrite } from '../src/api/useWrite.js';
import Field from '../src/components/ui/Field.js';
import SubmitButton from '../src/components/ui/SubmitButton.js';
import { useSchemaForm } from '../src/hooks/useSchemaForm.js';
import { createServices, renderInApp } from './support/render.js';

function Form({ request }) {
  const form = useSchemaForm(signInSchema, { email: '', password: 'secret' });
  const write = useWrite({ request: (api, input) => request(input), form });
  return (
    <FormProvider {...form}>
      <Field name="email" label="Email" />
      <SubmitButton write={write} label="Send" />
    </FormProvider>
  );
}

async function send(email, request, options) {
  await renderInApp(<Form request={request} />, options);
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a bad field is explained beside it, in the language of the phone, and nothing is sent', async () => {
  const request = jest.fn();
  const services = createServices({ readLocale: () => ({ languageTags: ['fr-FR', 'es-MX'] }) });
  await send('not-an-email', request, { services });
  expect(await screen.findByRole('alert')).toHaveTextContent(/correo válido/);
  expect(request).not.toHaveBeenCalled();
});

test("the server's word on a field shows beside it", async () => {
  const error = { code: 'email_taken', message: 'Refused', fields: { email: 'Taken' } };
  await send(
    'ana@example.com',
    jest.fn().mockRejectedValue({ response: { status: 422, data: { error } } }),
  );
  expect(await screen.findByRole('alert')).toHaveTextContent('Taken');
});

test('an unreachable server keeps the input and offers to send it again', async () => {
  const request = jest.fn().mockRejectedValueOnce(new Error('Network Error')).mockResolvedValue({});
  await send(' Ana@Example.com', request);
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(' Ana@Example.com');
  expect(request.mock.calls).toEqual(
    Array(2).fill([{ email: 'ana@example.com', password: 'secret' }]),
  );
});
