// Changes the member's password, which signs their other devices out.
import { NEW_PASSWORD_FIELD } from '@dealer-car-buying/rules/accounts';
import NewPasswordField from '../../components/auth/NewPasswordField';
import Button from '../../components/controls/Button';
import FailureBanner from '../../components/feedback/FailureBanner';
import FormSection from '../../components/forms/FormSection';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/layout/Screen';
import { useAccount } from '../../hooks/account/useAccount';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { checkWith } from '../../utils/forms';

const check = (values) => ({
  ...checkWith({ password: NEW_PASSWORD_FIELD })(values),
  currentPassword: !values.currentPassword && 'Enter your current password',
});

export default function NewPasswordScreen({ navigation }) {
  const { replacePassword } = useAccount();
  const form = useForm({ currentPassword: '', password: '' });

  async function save() {
    if (!(await form.submit(replacePassword, check))) return;
    showToast('Password changed');
    navigation.popTo('Settings');
  }

  return (
    <Screen>
      <FormSection title="Your password" hint="Changing it signs you out on your other devices.">
        <TextField
          label="Current password"
          kind="password"
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
        <NewPasswordField onSubmitEditing={save} {...form.field('password')} />
        <FailureBanner error={form.failure} onRetry={save} />
        <Button title="Save password" busy={form.busy} onPress={save} />
      </FormSection>
    </Screen>
  );
}
