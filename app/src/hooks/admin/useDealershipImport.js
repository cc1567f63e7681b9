// Chooses a spreadsheet of dealerships, previews it, and imports those same bytes.
import { MAX_IMPORT_BYTES } from '@dealer-car-buying/rules/dealerships';
import { useState } from 'react';
import { pickFile } from '../../services/filePicker';
import { sendDealershipFile } from '../../store/dealershipsApi';
import { useForm } from '../useForm';

const TOO_LARGE = {
  code: 'too_large',
  message: `A file can be at most ${MAX_IMPORT_BYTES / 2 ** 20} MB`,
};

export function useDealershipImport() {
  const [file, setFile] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const request = useForm({});

  async function send({ bytes }, preview) {
    const reply = await sendDealershipFile(bytes, { preview });
    setOutcome({ ...reply, preview });
    return reply;
  }

  async function choose() {
    const picked = await pickFile();
    if (!picked) return;
    setFile(null);
    setOutcome(null);
    await request.submit(async () => {
      if (picked.size > MAX_IMPORT_BYTES) throw TOO_LARGE;
      const chosen = { name: picked.name, bytes: await picked.read() };
      setFile(chosen);
      await send(chosen, true);
    });
  }

  /** Previews the file if that failed before, and otherwise imports it. */
  async function proceed() {
    let reply;
    const isSaved = await request.submit(async () => (reply = await send(file, !outcome)));
    // After a lost reply, a new preview shows what is in and what is left.
    if (isSaved && !reply) await request.submit(() => send(file, true));
  }

  return {
    name: file?.name,
    outcome,
    busy: request.busy,
    failure: request.failure,
    choose,
    proceed,
  };
}
