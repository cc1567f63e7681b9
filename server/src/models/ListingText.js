// The texts that belong in a listing's record.
const MOST_TEXTS = 2000;

/**
 * The latest texts with the seller but for those about another listing, oldest first. A former
 * phone may be a stranger's, so only its texts about this listing count.
 */
export async function listOfListing(db, listingId, { phone = null, formerPhones }) {
  const texts = await db
    .selectFrom('smsMessages as m')
    .leftJoin('members as author', 'author.id', 'm.authorId')
    .select(['m.id', 'm.phone', 'm.direction', 'm.status', 'm.body', 'm.at'])
    .select('author.displayName as authorName')
    .where('m.phone', 'in', [phone, ...formerPhones])
    .where((eb) =>
      eb.or([
        eb('m.listingId', '=', listingId),
        eb('m.listingId', 'is', null).and('m.phone', '=', phone),
      ]),
    )
    .orderBy('m.at', 'desc')
    .orderBy('m.position', 'desc')
    .limit(MOST_TEXTS)
    .execute();
  return texts.reverse();
}
