// The callers of the access table, and the patterns of outcome that its rows use.

export const OK = 'ok';
const OUT = 'signed_out';
const INACTIVE = 'dealership_inactive';
const NO = 'forbidden';
const HIDDEN = 'not_found';

/** `rival` owns another dealership, which buys in another state. `closed` owns a closed one. */
export const CALLERS = 'nobody manager owner rival removed closed staff admin'.split(' ');

const outcomes = (...each) => Object.fromEntries(CALLERS.map((role, index) => [role, each[index]]));

export const always = (outcome) => outcomes(...CALLERS.map(() => outcome));

export const ANYONE = always(OK);
export const SIGNED_IN = outcomes(OUT, OK, OK, OK, OUT, INACTIVE, OK, OK);
export const DEALERS = outcomes(OUT, OK, OK, OK, OUT, INACTIVE, NO, NO);
export const ITS_DEALERS = outcomes(OUT, OK, OK, HIDDEN, OUT, INACTIVE, NO, NO);
export const ITS_DEALERS_AND_STAFF = outcomes(OUT, OK, OK, HIDDEN, OUT, INACTIVE, OK, OK);
export const OWNERS = outcomes(OUT, NO, OK, OK, OUT, INACTIVE, NO, NO);
export const ITS_OWNER = outcomes(OUT, NO, OK, HIDDEN, OUT, INACTIVE, NO, NO);
export const STAFF = outcomes(OUT, NO, NO, NO, OUT, INACTIVE, OK, OK);
export const ADMINS = outcomes(OUT, NO, NO, NO, OUT, INACTIVE, NO, OK);

export const sending = (body) => () => ({ body });

export async function createScene(market) {
  const admin = market.staff;
  let serial = 0;
  const newEmail = () => `person${++serial}@example.com`;

  const owner = await market.addDealer();
  const [manager, removed] = [await market.addManager(owner), await market.addManager(owner)];
  await owner.delete(`/dealership/members/${removed.me.id}`);
  const rival = await market.addDealer({ states: ['NSW'] });
  const closed = await market.addDealer();
  await admin.put(`/staff/dealerships/${closed.dealership.id}/status`, { status: 'closed' });
  const { inviteCode } = await admin.post('/staff/members', { email: newEmail() });
  const staff = await market.activate(inviteCode);

  async function quoted() {
    const listing = await market.publish();
    await market.quote(owner, listing, 18_000);
    return admin.get(`/staff/listings/${listing.id}`);
  }

  return {
    ...market,
    callers: { nobody: market.nobody, manager, owner, rival, removed, closed, staff, admin },
    newEmail,
    invited: () => owner.post('/dealership/members', { email: newEmail() }),
    quoted,
    won: async () => market.accept(await quoted(), 1),
  };
}
