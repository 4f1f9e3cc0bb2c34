import { validate } from '@punchline/rules/validate';
import { set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A react-hook-form form that is checked by the schema the server uses. */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver(values) {
      const { data = {}, fields = {} } = validate(schema, values, t);
      const errors = {};
      for (const [name, message] of Object.entries(fields))
        set(errors, name || 'root', { type: 'schema', message });
      return { values: data, errors };
    },
  });
}
