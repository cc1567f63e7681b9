// What the seller texted after choosing, since it may take the choice back.
import Banner from '../../feedback/Banner';

export default function LaterTextWarning({ choice }) {
  return choice?.laterText ? (
    <Banner
      rounded
      message="The seller texted again after choosing"
      detail={`“${choice.laterText}”`}
    />
  ) : null;
}
