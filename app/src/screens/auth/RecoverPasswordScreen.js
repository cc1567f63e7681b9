// Asks for a password reset link by email, or says whom to ask where the server sends no mail.
import { EMAIL_FIELD } from '@dealer-car-buying/rules/accounts';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import TextField from '../../components/forms/TextField';
import AuthScreen from '../../components/layout/AuthScreen';
import { useAccount } from '../../hooks/account/useAccount';
import { useOperator } from '../../hooks/account/useOperator';
import { useForm } from '../../hooks/useForm';
import { checkWith } from '../../utils/forms';

const check = checkWith({ email: EMAIL_FIELD });

export default function RecoverPasswordScreen({ navigation }) {
  const { name, contact, mailConfigured = true } = useOperator();
  const { recoverPassword } = useAccount();
  const form = useForm({ email: '' });
  const [asked, setAsked] = useState(false);
  const showsForm = mailConfigured && !asked;
  const submit = async () => setAsked(await form.submit(recoverPassword, check));

  return (
    <AuthScreen
      title="Forgot password"
      intro={showsForm && 'We will email you a link to set a new one.'}
    >
      {!mailConfigured && (
        <Banner
          rounded
          tone="info"
          message={`Ask ${name} for a reset link`}
          detail={contact ?? 'This server does not send email.'}
        />
      )}
      {asked && (
        <Banner
          rounded
          tone="success"
          message="Check your email"
          detail={`If ${form.values.email.trim()} has an account, a link is on its way. It works for 1 hour.`}
        />
      )}
      {showsForm ? (
        <>
          <TextField
            label="Email"
            kind="email"
            enterKeyHint="send"
            onSubmitEditing={submit}
            {...form.field('email')}
          />
          <FailureBanner error={form.failure} onRetry={submit} />
          <Button title="Send reset link" busy={form.busy} onPress={submit} />
        </>
      ) : (
        <Button title="I have a link" onPress={() => navigation.replace('Activate')} />
      )}
      <Button compact variant="link" title="Back to sign in" onPress={() => navigation.goBack()} />
    </AuthScreen>
  );
}
