// The owner chooses the states, body types and makes that the dealership buys.
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import ProfileFields from '../../components/account/ProfileFields';
import Button from '../../components/controls/Button';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import FormSection from '../../components/forms/FormSection';
import Screen from '../../components/layout/Screen';
import { useBuyingProfile } from '../../hooks/account/useBuyingProfile';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../services/toast';
import { withTypedMake } from '../../utils/buyingProfile';
import { checkWith } from '../../utils/fieldErrors';

const asForm = (profile) => ({ ...profile, otherMake: '' });

function ProfileForm({ profile, onSave }) {
  const form = useForm(asForm(profile));
  const guard = useLeaveGuard(form.dirty);

  const save = () =>
    form.submit(async (values) => {
      form.reset(asForm(await onSave(withTypedMake(values))));
      showToast('Buying profile saved');
    }, checkWith(PROFILE_FIELDS));

  const footer = (
    <>
      <FailureBanner error={form.failure} onRetry={save} />
      <Button title="Save" busy={form.busy} onPress={save} />
    </>
  );

  return (
    <Screen footer={footer}>
      <FormSection
        title="What you buy"
        hint="Changes apply to future listings only. Cars that you already have stay with you."
      >
        <ProfileFields form={form} />
      </FormSection>
      <ConfirmDialog {...guard} />
    </Screen>
  );
}

export default function BuyingProfileScreen() {
  const { profile, error, refetch, save } = useBuyingProfile();

  if (profile) return <ProfileForm profile={profile} onSave={save} />;
  return (
    <Screen>
      <NotLoaded error={error} onRetry={refetch} cardCount={2} />
    </Screen>
  );
}
