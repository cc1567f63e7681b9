// What the listing use cases tell the seller's conversation. Each runs under the listing's lock.

/** The listing has a seller's phone for the first time, or a different one, or (null) none. */
export async function sellerPhoneChanged(
  _tx,
  _listing,
  { phone: _phone, previousPhone: _previous },
) {}

/** `step` is verified, live, accepted, expired, withdrawn or fellThrough. */
export async function tellSeller(_tx, _listing, _step) {}

/** A quote was made or raised. */
export async function offersChanged(_tx, _listing) {}

/** An offer left the menu. `wasChosen` says that the seller had already chosen it. */
export async function offerWithdrawn(
  _tx,
  _listing,
  { offerNumber: _number, wasChosen: _wasChosen },
) {}

/** Staff tried to record an offer that no longer stands, so the seller needs the menu afresh. */
export async function resendMenu(_tx, _listing) {}

/** Whether a stored text that may be a choice has yet to be read, so that expiry must wait. */
export async function mayHoldChoice(_tx, _listing) {
  return false;
}

/** What staff's listing shows of the conversation. */
export async function describeSeller(_context, _listing, _phone) {
  return { optedOut: false, wantsToWithdraw: false, choiceText: null };
}
