// Creates the first admin, with the link that a server without staff prints when it starts.
import {
  DISPLAY_NAME_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
} from '@dealer-car-buying/rules/accounts';
import NewPasswordField from '../../components/auth/NewPasswordField';
import Button from '../../components/controls/Button';
import FailureBanner from '../../components/feedback/FailureBanner';
import TextField from '../../components/forms/TextField';
import AuthScreen from '../../components/layout/AuthScreen';
import { useLink } from '../../hooks/account/useLink';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { checkWith } from '../../utils/forms';

const check = checkWith({
  displayName: DISPLAY_NAME_FIELD,
  email: EMAIL_FIELD,
  password: NEW_PASSWORD_FIELD,
});

export default function FirstAdminScreen({ navigation, route }) {
  const { createFirstAdmin } = useSession();
  const form = useForm({ displayName: '', email: '', password: '' });
  const code = route.params?.code;
  const { refusal } = useLink(code);
  const submit = () => form.submit((values) => createFirstAdmin({ ...values, code }), check);

  return (
    <AuthScreen
      title="Create the first admin"
      intro={
        code
          ? 'The admin adds dealerships and staff.'
          : 'Open the whole link that the server printed when it started.'
      }
    >
      <FailureBanner
        error={refusal}
        detail="While there is no admin, each start of the server prints a new link."
      />
      {code && !refusal ? (
        <>
          <TextField label="Your name" autoComplete="name" {...form.field('displayName')} />
          <TextField label="Email" kind="email" {...form.field('email')} />
          <NewPasswordField onSubmitEditing={submit} {...form.field('password')} />
          <FailureBanner error={form.failure} onRetry={submit} />
          <Button title="Create admin" busy={form.busy} onPress={submit} />
        </>
      ) : null}
      <Button compact variant="link" title="Back to sign in" onPress={() => navigation.goBack()} />
    </AuthScreen>
  );
}
