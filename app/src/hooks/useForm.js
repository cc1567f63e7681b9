// A form's state: one object of values, one of errors, and the request that submits them.
import { useCallback, useEffect, useRef, useState } from 'react';
import { OUTCOME_WORDING } from '../utils/failures';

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
  // The failure of the last submit, while its outcome is unknown and the form still shows it.
  const unanswered = useRef(null);
  useEffect(() => () => void (unanswered.current = null), []);

  const setValue = useCallback((name, value) => {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors(({ [name]: _cleared, ...others }) => others);
    unanswered.current = null;
    setFailure(null);
  }, []);

  const reset = useCallback((nextValues) => {
    setSaved(nextValues);
    setValues(nextValues);
    setErrors({});
    unanswered.current = null;
    setFailure(null);
  }, []);

  /** Puts a refusal's messages beside their fields. One that fits no field becomes `failure`. */
  function refuse(refusal) {
    const names = Object.keys(refusal.fields ?? {});
    const shownInFull = names.length > 0 && names.every((name) => name in values);
    setErrors(refusal.fields ?? {});
    setFailure(shownInFull ? null : refusal);
  }

  async function whileBusy(work) {
    submitting.current = true;
    setBusy(true);
    try {
      return await work();
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  /** Resolves to whether a lost action was saved, or to false if the form has moved on since. */
  async function awaitOutcome(lost) {
    unanswered.current = lost;
    const isSaved = await lost.settled;
    if (unanswered.current !== lost) return false;
    unanswered.current = null;
    const message = OUTCOME_WORDING.notSaved(lost.what);
    setFailure(isSaved ? null : { code: 'not_saved', message, actionId: lost.actionId });
    return isSaved;
  }

  /**
   * Checks the values with `validate`, then sends them. Resolves to whether they were saved. After a
   * lost reply that is known only later, so act on success after this resolves, and not in `send`.
   */
  async function submit(send, validate) {
    if (submitting.current) return false;
    // A second press sends again only once the first is known not to have been saved.
    if (unanswered.current && (await whileBusy(unanswered.current.askNow)) !== false) return false;
    const found = withoutBlanks(validate?.(values));
    setErrors(found);
    setFailure(null);
    if (Object.keys(found).length > 0) return false;

    try {
      await whileBusy(() => send(values));
      return true;
    } catch (refusal) {
      refuse(refusal);
      return refusal.settled ? awaitOutcome(refusal) : false;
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
