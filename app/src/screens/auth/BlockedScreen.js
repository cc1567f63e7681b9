// Stands in for every screen while the app cannot go on. The sign-in and unsent work stay as they are.
import Button from '../../components/controls/Button';
import AuthScreen from '../../components/layout/AuthScreen';
import { useOperator } from '../../hooks/account/useOperator';
import { findUpdate } from '../../services/appUpdates';

function UpdateNeeded({ retry }) {
  const operator = useOperator();
  const update = findUpdate(operator);
  const whereFrom = update ? '' : ` Ask ${operator.name ?? 'your operator'} for the new one.`;

  return (
    <AuthScreen
      title="Update the app"
      intro={`This version is too old for the server.${whereFrom} You stay signed in, and anything unsent is kept.`}
    >
      {update && <Button {...update} />}
      <Button variant="secondary" title="Try again" onPress={retry} />
    </AuthScreen>
  );
}

function SignInUnreadable({ retry, signInAgain }) {
  return (
    <AuthScreen
      title="Your sign-in could not be read"
      intro="This device’s secure storage did not answer. Nothing is lost. Try again, or restart the device."
    >
      <Button title="Try again" onPress={retry} />
      <Button variant="secondary" title="Sign in again" onPress={signInAgain} />
    </AuthScreen>
  );
}

export default function BlockedScreen({ needsUpdate, ...remedies }) {
  return needsUpdate ? <UpdateNeeded {...remedies} /> : <SignInUnreadable {...remedies} />;
}
