// Creates a dealership with its owner and first buying profile, and shows the owner's link.
import { NEW_DEALERSHIP_FIELDS } from '@dealer-car-buying/rules/dealerships';
import { useState } from 'react';
import { LinkSheet } from '../../components/account/LinkPanel';
import ProfileFields from '../../components/account/ProfileFields';
import { DetailFields } from '../../components/admin/DetailsSheet';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import FailureBanner from '../../components/feedback/FailureBanner';
import FormSection from '../../components/forms/FormSection';
import TextField from '../../components/forms/TextField';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { useCreateDealership } from '../../hooks/admin/useDealerships';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { withTypedMake } from '../../utils/buyingProfile';
import { checkWith } from '../../utils/forms';

const BLANK = {
  name: '',
  licenceNumber: '',
  phone: '',
  ownerEmail: '',
  ownerName: '',
  states: [],
  bodyTypes: [],
  makes: [],
  otherMake: '',
};

const check = checkWith(NEW_DEALERSHIP_FIELDS);

export default function NewDealership({ onCreated }) {
  const create = useCreateDealership();
  const form = useForm(BLANK);
  const [created, setCreated] = useState(null);
  const guard = useLeaveGuard(form.dirty && !created);

  async function submit() {
    let reply;
    const send = async (values) => (reply = await create(withTypedMake(values)));
    if (await form.submit(send, check)) setCreated(reply ?? {});
  }

  // On a phone the field at fault may have scrolled out of sight.
  const [firstError] = Object.values(form.errors);
  const footer = (
    <>
      {form.failure ? (
        <FailureBanner error={form.failure} onRetry={submit} />
      ) : (
        firstError && <Banner rounded tone="error" message="Check the marked fields above" />
      )}
      <Button title="Create dealership" busy={form.busy} onPress={submit} />
    </>
  );

  return (
    <Screen title="New dealership" footer={footer}>
      <FormSection title="Details">
        <DetailFields form={form} />
      </FormSection>
      <FormSection
        title="Owner"
        hint="They are invited to set a password, and can then add managers."
      >
        <Row minWidth={220}>
          <TextField
            label="Owner’s email"
            kind="email"
            autoComplete="off"
            {...form.field('ownerEmail')}
          />
          <TextField
            label="Owner’s name (optional)"
            autoCapitalize="words"
            {...form.field('ownerName')}
          />
        </Row>
      </FormSection>
      <FormSection title="Buying profile" hint="The owner can change this later.">
        <ProfileFields form={form} />
      </FormSection>
      <ConfirmDialog {...guard} />
      {created && (
        <LinkSheet
          {...created}
          email={form.values.ownerEmail.trim()}
          onClose={() => onCreated(created.id)}
        />
      )}
    </Screen>
  );
}
