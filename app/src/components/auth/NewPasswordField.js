// The field in which a new password is chosen.
import { MIN_PASSWORD_LENGTH } from '@dealer-car-buying/rules/accounts';
import TextField from '../forms/TextField';

export default function NewPasswordField(field) {
  return (
    <TextField
      label="New password"
      kind="password"
      autoComplete="new-password"
      enterKeyHint="go"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      {...field}
    />
  );
}
