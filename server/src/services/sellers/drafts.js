// Makes a draft of a texted car, and copies its pictures to its listing.
import { maskLeaks } from '@dealer-car-buying/rules/contactDetails';
import { carWithId, factsOf, leadingCar, listingOf } from '@dealer-car-buying/rules/course/cars';
import { readFields } from '@dealer-car-buying/rules/fields';
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import { LISTING_FIELDS, SELLER_FIELDS } from '@dealer-car-buying/rules/listingFields';
import * as Car from '../../models/Car.js';
import * as Listing from '../../models/Listing.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import * as Thread from '../../models/Thread.js';
import { Refusal, found } from '../../utils/errors.js';
import { withStoredFlags } from '../../utils/storedFlags.js';
import { insertDraft, lockListingFor, requireAllowed } from '../listings/index.js';
import { appendPhoto, copyPhotoFiles, removePhotoFiles } from '../photos/index.js';
import { advance, loadState } from './course.js';
import { changeThread, isUnderWay } from './threads.js';

/** The car's pictures that are for dealers and that a listing lacks. */
const listLacking = async ({ db }, car, listingId) =>
  (car ? await SmsPicture.listOfPhone(db, car.phone) : []).filter(
    (picture) => picture.carId === car.id && !picture.isVin && picture.listingId !== listingId,
  );

/**
 * Runs `work(tx, attach)` in one transaction, where `attach(member, listing)` adds the car's pictures
 * as photos. They are copies, so that removing one from the listing leaves the thread's alone.
 */
async function withPictures(context, { car, listingId }, work) {
  const copies = [];
  for (const { id, storageKey, width, height } of (
    await listLacking(context, car, listingId)
  ).slice(0, PHOTO_COUNT.max)) {
    copies.push({
      pictureId: id,
      storageKey: await copyPhotoFiles(context, storageKey),
      width,
      height,
    });
  }
  let attached = [];
  const removeUnused = () =>
    Promise.all(
      copies
        .filter((copy) => !attached.includes(copy))
        .map(({ storageKey }) => removePhotoFiles(context, storageKey)),
    );

  /** Resolves to whether the listing now has them all. */
  const attachIn = (tx) => async (member, listing) => {
    const lacking = await listLacking(tx, car, listing.id);
    attached = copies
      .filter(({ pictureId }) => lacking.some(({ id }) => id === pictureId))
      .slice(0, PHOTO_COUNT.max - listing.photoCount);
    for (const copy of attached) await appendPhoto(tx, member, listing.id, copy);
    return attached.length === lacking.length;
  };
  const result = await context
    .transact((tx) => work(tx, attachIn(tx)))
    .catch(async (error) => {
      // After any other error the commit may have gone through, and then the files are needed.
      if (error instanceof Refusal) {
        attached = [];
        await removeUnused();
      }
      throw error;
    });
  await removeUnused();
  return result;
}

function draftOf(state, car) {
  const { phone, canText, name } = state.thread;
  const facts = car ? factsOf(state, car) : { name };
  const typed = {
    ...facts,
    postcode: car?.course.postcode,
    sellerConditionWords: facts.conditionNote && maskLeaks(facts.conditionNote, facts.name),
  };
  return {
    facts: withStoredFlags(readFields(LISTING_FIELDS, typed, state.now).values),
    seller: readFields(SELLER_FIELDS, { ...facts, phone: canText ? phone : null }).values,
    carId: car?.id,
  };
}

function listingUnderWay(context, state, car) {
  const listing = car && listingOf(state, car);
  return listing && isUnderWay(context, listing) ? listing : undefined;
}

/** Resolves to the car's listing, which is made from its facts and pictures unless it is under way. */
export async function draftFromThread(context, member, phone, { carId } = {}) {
  const seen = await loadState(context, found(await Thread.find(context.db, phone), 'Thread'));
  const wanted = carId
    ? found(carWithId(seen, carId), 'Car')
    : (seen.cars.find(({ stage }) => stage === 'ready') ?? leadingCar(seen));
  const existing = listingUnderWay(context, seen, wanted);
  if (existing) return existing;
  return withPictures(context, { car: wanted }, async (tx, attach) => {
    // Only locked and read here: `insertDraft` changes the thread itself.
    const state = await changeThread(tx, phone, (thread) => loadState(tx, thread));
    const car = wanted ? found(carWithId(state, wanted.id), 'Car') : leadingCar(state);
    const made = listingUnderWay(tx, state, car);
    if (made) return made;
    const listing = await insertDraft(tx, member, draftOf(state, car));
    await attach(member, listing);
    return listing;
  });
}

/** Copies the pictures of a listing's car that it lacks, as many as it has room for. */
export async function addPictures(context, member, listingId) {
  const { db, clock } = context;
  requireAllowed(found(await Listing.find(db, listingId), 'Listing'), 'addPhoto', clock.now());
  const phone = (await SellerContact.find(db, listingId))?.phone;
  const car =
    phone && (await Car.listOfPhone(db, phone)).find((each) => each.listingId === listingId);
  if (!car) return;
  await withPictures(context, { car, listingId }, async (tx, attach) => {
    const listing = await lockListingFor(tx, listingId, 'addPhoto');
    await changeThread(tx, phone, async (thread) => {
      if (await attach(member, listing))
        await advance(tx, thread, { type: 'picturesAdded', listing });
    });
  });
}

/** Staff say which car a picture is of, or whether it is of the VIN. Resolves to the thread's phone. */
export const refilePicture = (context, id, input) =>
  context.transact(async (tx) => {
    const picture = found(await SmsPicture.find(tx.db, id), 'Picture');
    const { phone, messageId } = picture;
    const { carId = picture.carId, isVin = Boolean(picture.isVin) } = input;
    await changeThread(tx, phone, async (thread) => {
      found(carWithId({ cars: await Car.listOfPhone(tx.db, phone) }, carId), 'Car');
      await SmsPicture.file(tx.db, id, { carId, isVin: Number(isVin) });
      const siblings = await SmsPicture.listOfText(tx.db, messageId);
      const isTextFiled = siblings.every((each) => each.carId === carId || !each.storageKey);
      await advance(tx, thread, { type: 'pictureFiled', carId, isVin, messageId, isTextFiled });
    });
    return phone;
  });
