import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** A form checked by shared rules, which also shows a server's field faults. */
export function useRuledForm(rules, defaultValues, fault) {
  const form = useForm({
    resolver: yupResolver(rules),
    mode: 'onTouched',
    defaultValues,
  });
  const { setError } = form;
  useEffect(() => {
    for (const [field, message] of Object.entries(fault?.fields ?? {})) {
      setError(field, { message });
    }
  }, [fault, setError]);
  return form;
}
