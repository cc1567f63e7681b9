// Sets a password with an invitation or a reset link, and signs in.
import { NEW_PASSWORD_FIELD } from '@dealer-car-buying/rules/accounts';
import NewPasswordField from '../../components/auth/NewPasswordField';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import TextField from '../../components/forms/TextField';
import AuthScreen from '../../components/layout/AuthScreen';
import { useLink } from '../../hooks/account/useLink';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { checkWith } from '../../utils/forms';

/** Takes the whole link or just its code, even broken over lines or with punctuation around it. */
function codeFrom(pasted) {
  const text = pasted.replace(/\s+/g, '');
  return /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
}

const check = (values) => ({
  ...checkWith({ password: NEW_PASSWORD_FIELD })(values),
  code: !values.code && 'Paste your link or its code',
});

export default function ActivateScreen({ navigation, route }) {
  const { me, activate } = useSession();
  const form = useForm({ code: '', password: '' });
  // Read on each render, since a second link can open while this screen is showing.
  const linkCode = route.params?.code;
  const { link, refusal } = useLink(linkCode);
  const filledIn = (values) => ({ ...values, code: linkCode || codeFrom(values.code) });

  const submit = () =>
    form.submit(
      (values) => activate(filledIn(values)),
      (values) => check(filledIn(values)),
    );

  const back = (
    <Button
      compact
      variant="link"
      title={me ? 'Cancel' : 'Back to sign in'}
      onPress={() => navigation.goBack()}
    />
  );

  if (refusal) {
    return (
      <AuthScreen
        title="This link does not work"
        intro="If you have already set a password, sign in with it."
      >
        <FailureBanner error={refusal} />
        {back}
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      title="Set your password"
      intro={
        linkCode
          ? `Choose the password that you will sign in with${link ? ` as ${link.email}` : ''}.`
          : 'Paste the link from your invitation or reset email.'
      }
    >
      {me && <Banner rounded message={`This will sign ${me.email} out on this device`} />}
      {!linkCode && (
        <TextField
          label="Link or code"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('code')}
        />
      )}
      <NewPasswordField onSubmitEditing={submit} {...form.field('password')} />
      <FailureBanner error={form.failure} onRetry={submit} />
      <Button title="Set password" busy={form.busy} onPress={submit} />
      {back}
    </AuthScreen>
  );
}
