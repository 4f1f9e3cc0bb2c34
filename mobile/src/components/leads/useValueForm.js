import { withTypedValue } from '@punchline/rules/schemas/leads';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';

export const useDecimalMark = () => useFormat().number(1.5)[1];

/** A form whose `value` is an amount, read as this phone writes numbers. */
export function useValueForm(schema, defaultValues) {
  const { currency } = useSession().organisation;
  const decimalMark = useDecimalMark();
  const [withValue] = useState(() => withTypedValue(schema, { decimalMark, currency }));
  return useSchemaForm(withValue, defaultValues);
}
