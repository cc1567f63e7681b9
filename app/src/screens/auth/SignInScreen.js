// Signs a dealer or a staff member in with their email and password.
import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import TextField from '../../components/forms/TextField';
import AuthScreen from '../../components/layout/AuthScreen';
import { PRODUCT_NAME } from '../../constants/product';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { useOperator } from '../../hooks/account/useOperator';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';

/** The demo's sample accounts, each one press away. */
function SampleSignIns({ accounts, onChoose }) {
  return (
    <View style={styles.samples}>
      <Text style={styles.heading}>This is a demo with sample data. Try it as:</Text>
      {accounts.map((account) => (
        <Button
          key={account.email}
          compact
          variant="secondary"
          title={account.label}
          onPress={() => onChoose(account)}
        />
      ))}
    </View>
  );
}

const findBlanks = ({ email, password }) => ({
  email: !email.trim() && 'Enter your email',
  password: !password && 'Enter your password',
});

const whoToAsk = ({ name, contact }) => name && `Contact ${name}${contact ? `: ${contact}` : '.'}`;

export default function SignInScreen({ navigation }) {
  const { signIn, endedBecause } = useSession();
  const operator = useOperator();
  const form = useForm({ email: '', password: '' });
  const passwordInput = useRef(null);

  const submit = () => form.submit(signIn, findBlanks);
  const failure = form.failure ?? (form.dirty ? null : endedBecause);

  return (
    <AuthScreen title={PRODUCT_NAME} intro="Private sellers’ cars, for licensed dealers.">
      {operator.needsFirstAdmin && (
        <Banner
          rounded
          tone="info"
          message="This server has no accounts yet"
          detail="Open the link that it printed when it started, to create the first admin."
        />
      )}
      <TextField
        label="Email"
        kind="email"
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
        blurOnSubmit={false}
        {...form.field('email')}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        kind="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <FailureBanner
        error={failure}
        detail={failure?.code === 'dealership_inactive' && whoToAsk(operator)}
        onRetry={submit}
      />
      <Button title="Sign in" busy={form.busy} onPress={submit} />
      <View style={styles.links}>
        <Button
          compact
          variant="link"
          title="Forgot password?"
          onPress={() => navigation.navigate('RecoverPassword')}
        />
        <Button
          compact
          variant="link"
          title="Use an invitation"
          onPress={() => navigation.navigate('Activate')}
        />
      </View>
      {operator.demoSignIns?.length > 0 && (
        <SampleSignIns
          accounts={operator.demoSignIns}
          onChoose={({ email, password }) => {
            form.setValue('email', email);
            form.setValue('password', password);
            form.submit(() => signIn({ email, password }));
          }}
        />
      )}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  samples: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  heading: { ...TEXT.secondary, textAlign: 'center' },
});
