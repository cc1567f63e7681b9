// The owner chooses the states, body types and makes that the dealership buys.
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { useState } from 'react';
import ProfileFields from '../../components/account/ProfileFields';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import FormSection from '../../components/forms/FormSection';
import Screen from '../../components/layout/Screen';
import { useBuyingProfile } from '../../hooks/account/useAccount';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../services/toast';
import { describeProfileChange, mergeProfiles, withTypedMake } from '../../utils/buyingProfile';
import { checkWith } from '../../utils/forms';

/** The form, which follows the stored profile as it changes and keeps its unsaved edits on top. */
function useProfileForm(profile) {
  const form = useForm({ ...profile, otherMake: '' });
  const [seen, setSeen] = useState(profile);
  const [theirChange, setTheirChange] = useState('');

  if (profile !== seen) {
    const merged = mergeProfiles(seen, form.values, profile);
    const typed = PROFILE_FIELDS.makes.read([form.values.otherMake]).value;
    const isTypedSaved = typed?.every((make) => profile.makes.includes(make));
    form.reset({ ...merged, otherMake: isTypedSaved ? '' : form.values.otherMake });
    setTheirChange(describeProfileChange(profile, merged) && describeProfileChange(seen, profile));
    setSeen(profile);
  }

  const isEdited = Boolean(describeProfileChange(seen, withTypedMake(form.values)));
  return { form, seen, theirChange, isEdited };
}

function ProfileForm({ profile, onSave }) {
  const { form, seen, theirChange, isEdited } = useProfileForm(profile);
  const guard = useLeaveGuard(isEdited);

  async function save() {
    const send = (values) => onSave({ ...withTypedMake(values), seen });
    if (await form.submit(send, checkWith(PROFILE_FIELDS))) showToast('Buying profile saved');
  }

  const footer = (
    <>
      {theirChange ? (
        <Banner
          rounded
          message={`While you were editing, another owner ${theirChange}`}
          detail="Your changes are on top of theirs, and not saved yet."
        />
      ) : null}
      <UnknownOutcomes subject="profile" except={form.failure} />
      <FailureBanner error={form.failure} onRetry={save} />
      <Button title="Save" guardKey={theirChange} busy={form.busy} onPress={save} />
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
