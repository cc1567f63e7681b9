// A form's state: one object of values, one of errors, and the request that submits them.
import { useCallback, useRef, useState } from 'react';

const withoutBlanks = (errors) =>
  Object.fromEntries(Object.entries(errors ?? {}).filter(([, message]) => message));

export function useForm(initialValues) {
  const [saved, setSaved] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  // State changes too late to stop a second press in the same frame.
  const submitting = useRef(false);

  const setValue = useCallback((name, value) => {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors(({ [name]: _cleared, ...others }) => others);
    setFailure(null);
  }, []);

  const reset = useCallback((nextValues) => {
    setSaved(nextValues);
    setValues(nextValues);
    setErrors({});
    setFailure(null);
  }, []);

  /** Puts a refusal's messages beside their fields. One that fits no field becomes `failure`. */
  function refuse(refusal) {
    const names = Object.keys(refusal.fields ?? {});
    const shownInFull = names.length > 0 && names.every((name) => name in values);
    setErrors(refusal.fields ?? {});
    setFailure(shownInFull ? null : refusal);
  }

  /** Checks the values with `validate`, then sends them. Resolves to whether they were taken. */
  async function submit(send, validate) {
    if (submitting.current) return false;
    const found = withoutBlanks(validate?.(values));
    setErrors(found);
    setFailure(null);
    if (Object.keys(found).length > 0) return false;

    submitting.current = true;
    setBusy(true);
    try {
      await send(values);
      return true;
    } catch (refusal) {
      refuse(refusal);
      return false;
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  /** The props of the field that edits `name`. */
  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => setValue(name, value),
  });

  const dirty = JSON.stringify(values) !== JSON.stringify(saved);
  return {
    values,
    errors,
    failure,
    busy,
    dirty,
    field,
    setValue,
    setErrors,
    reset,
    submit,
  };
}
