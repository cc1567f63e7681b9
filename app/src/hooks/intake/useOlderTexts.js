// A thread's texts, with the older ones that staff have asked for in front of the latest.
import { useState } from 'react';
import { intakeApi } from '../../store/intakeApi';
import { useForm } from '../useForm';

export function useOlderTexts({ phone, messages: latest, olderCursor }) {
  const [fetchPage] = intakeApi.useLazyOlderTextsQuery();
  const form = useForm({});
  // It keeps the latest texts too, since new ones push those out of the thread's own reply.
  const [loaded, setLoaded] = useState(null);

  const latestIds = new Set(latest.map(({ id }) => id));
  const messages = [...(loaded?.messages ?? []).filter(({ id }) => !latestIds.has(id)), ...latest];
  const cursor = loaded ? loaded.cursor : olderCursor;

  const load = () =>
    form.submit(async () => {
      const { items, nextCursor } = await fetchPage({ phone, cursor }).unwrap();
      setLoaded({ messages: [...items, ...messages], cursor: nextCursor });
    });

  return { messages, older: cursor ? { load, busy: form.busy, failure: form.failure } : null };
}
