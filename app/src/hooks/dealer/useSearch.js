// A list's search: `search` holds the props of its box, and `q` follows once the typing stops.
import { useState } from 'react';
import { useDebounced } from '../useDebounced';

export function useSearch(initial = '') {
  const [value, onChange] = useState(initial);
  return { search: { value, onChange }, q: useDebounced(value.trim()) || undefined };
}
