// Invites someone by email, then shows their link.
import { DISPLAY_NAME_FIELD, EMAIL_FIELD } from '@dealer-car-buying/rules/accounts';
import { useState } from 'react';
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { checkWith } from '../../utils/forms';
import ChipRow from '../controls/ChipRow';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';
import LinkPanel from './LinkPanel';

const check = checkWith({ email: EMAIL_FIELD, displayName: DISPLAY_NAME_FIELD });

const STAFF_ROLES = [
  { value: false, label: 'Staff' },
  { value: true, label: 'Admin' },
];

export default function InviteSheet({ title, about, offersAdmin, onInvite, onClose }) {
  const form = useForm({ email: '', displayName: '', ...(offersAdmin && { isAdmin: false }) });
  const [invited, setInvited] = useState(null);

  async function invite() {
    let issued;
    if (!(await form.submit(async (values) => (issued = await onInvite(values)), check))) return;
    setInvited({ email: form.values.email.trim(), ...issued });
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitTitle="Send invitation"
      onSubmit={invite}
      outcome={invited && <LinkPanel {...invited} onClose={onClose} />}
      onClose={onClose}
    >
      <Text style={TEXT.secondary}>{about}</Text>
      <TextField
        label="Email"
        kind="email"
        autoComplete="off"
        onSubmitEditing={invite}
        {...form.field('email')}
      />
      <TextField
        label="Name (optional)"
        autoCapitalize="words"
        onSubmitEditing={invite}
        {...form.field('displayName')}
      />
      {offersAdmin && (
        <ChipRow wrap label="Role" options={STAFF_ROLES} {...form.field('isAdmin')} />
      )}
    </FormSheet>
  );
}
