// A browser compiles code when it first runs, which would make the first car that is opened the
// slowest. So one listing is drawn once, in an idle moment, into an element outside the page.
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { ChromeContext } from '../../context/ChromeContext';
import ListingDetail from './ListingDetail';

const CHROME = { onBack() {} };
const STAYS_FOR_MS = 300;

// Safari has no idle callback.
const whenIdle = (work) => (window.requestIdleCallback ?? setTimeout)(work);

export default function Rehearsal({ listing }) {
  const [stage, setStage] = useState(null);
  const hasListing = Boolean(listing);

  useEffect(() => {
    if (!hasListing) return;
    whenIdle(() => {
      setStage(document.createElement('div'));
      setTimeout(() => setStage(null), STAYS_FOR_MS);
    });
  }, [hasListing]);

  if (!stage || !listing) return null;
  // Only the photo that the card has already fetched.
  const card = {
    ...listing,
    photos: listing.photos.slice(0, 1).map((photo) => ({ ...photo, url: photo.cardUrl })),
  };
  return createPortal(
    <ChromeContext value={CHROME}>
      <ListingDetail listing={card} offline={false} onNext={CHROME.onBack} />
    </ChromeContext>,
    stage,
  );
}
