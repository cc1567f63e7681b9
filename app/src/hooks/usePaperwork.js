// Prints a record, or fetches one of the server's spreadsheets and saves it. A failure is a toast.
import { useState } from 'react';
import { request } from '../api/client';
import { printRecord, saveCsv } from '../services/paperwork';
import { toastFailure } from '../services/toast';

// Reading a reply as text drops this mark, without which Excel misreads accented names.
const UTF8_MARK = '\uFEFF';

export function usePaperwork() {
  const [saving, setSaving] = useState(false);

  /** `onFetched` is for closing a sheet, which on iOS would cover the system's share sheet. */
  async function downloadCsv({ url, params, name, onFetched }) {
    setSaving(true);
    await request({ url, params })
      .then((text) => {
        onFetched?.();
        return saveCsv(name, UTF8_MARK + text);
      })
      .catch(toastFailure);
    setSaving(false);
  }

  return { saving, downloadCsv, print: (record) => printRecord(record).catch(toastFailure) };
}
