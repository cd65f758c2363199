import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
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

  // A busy button is disabled, but the keyboard's return key is not.
  const isSending = useRef(false);
  const handleSubmit =
    (...handlers) =>
    async () => {
      if (isSending.current) return;
      isSending.current = true;
      await form
        .handleSubmit(...handlers)()
        .finally(() => (isSending.current = false));
    };
  return { ...form, handleSubmit };
}
