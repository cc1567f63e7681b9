// The official checks to make before Verify, and afterwards who verified the car and when.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { PPSR_URL, STATES } from '@dealer-car-buying/rules/states';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Text } from 'react-native';
import { TEXT } from '../../../constants/theme';
import { openWebPage } from '../../../services/webPages';
import Button from '../../controls/Button';
import Banner from '../../feedback/Banner';
import { ButtonRow } from '../../layout/Row';

export function VerifiedBy({ listing: { verifiedAt, verifiedByName } }) {
  return verifiedAt ? (
    <Banner
      rounded
      tone="success"
      icon={ShieldCheck}
      message={`Verified by ${verifiedByName}`}
      detail={formatMoment(verifiedAt)}
    />
  ) : null;
}

function CheckLink({ title, url }) {
  return (
    <Button
      compact
      role="link"
      variant="secondary"
      icon={ExternalLink}
      title={title}
      disabled={!url}
      onPress={() => openWebPage(url)}
    />
  );
}

export default function Verification({ listing, state, isVerified }) {
  return (
    <>
      {isVerified && <VerifiedBy listing={listing} />}
      {!isVerified && (
        <Text style={TEXT.secondary}>
          {listing?.verifiedAt
            ? 'These details have changed, so check them and Verify again.'
            : 'Check the registration and VIN against the official records, then Verify.'}
        </Text>
      )}
      <ButtonRow>
        <CheckLink
          title={state ? `${state} rego check` : 'Rego check'}
          url={STATES[state]?.regoCheckUrl}
        />
        <CheckLink title="PPSR" url={PPSR_URL} />
      </ButtonRow>
    </>
  );
}
