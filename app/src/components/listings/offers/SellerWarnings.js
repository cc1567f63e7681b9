// What the seller has said that may take a choice back.
import Banner from '../../feedback/Banner';

export default function SellerWarnings({ choice, wantsToWithdraw = false }) {
  return (
    <>
      {wantsToWithdraw && <Banner rounded tone="error" message="The seller asked to withdraw" />}
      {choice?.laterText ? (
        <Banner
          rounded
          message="The seller texted again after choosing"
          detail={`“${choice.laterText}”`}
        />
      ) : null}
    </>
  );
}
