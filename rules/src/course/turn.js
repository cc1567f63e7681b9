// What a step can do. Its `turn` is a copy of the state, joined with the event, on which these notes
// are also left for the rest of the step:
//   lines, form, urgency   the reply so far, how to put the question after it, and how soon to send it
//   hasWords               the text has words of the seller's own
//   hasProgress            the text moved a car on, so it does not count as a missed answer
//   added                  facts that it gave unasked, to repeat back
//   arePicturesTaken       its pictures have been filed or set aside
//   needsStaff             the seller should be told that a person will read it
//   staffAsked, awaited    what `thread.course` held of these before this text cleared them

/** Adds a line to the turn's one reply. */
export function say(turn, line) {
  if (!turn.lines.includes(line)) turn.lines.push(line);
}

/**
 * Ends the reply with the current question. Its `form` is `plain`, `again` after a text that missed it,
 * or `afresh`, which puts it in full and lets no earlier text answer it.
 */
export function ask(turn, form = 'plain') {
  turn.thread.course.isHeld = false;
  turn.form = form;
}

/** Leaves something for the server to do. */
export function addEffect(turn, type, details) {
  turn.effects.push({ type, ...details });
}

export const cancelQueuedQuestions = (turn) => addEffect(turn, 'cancelTexts', { kind: 'question' });

/** Opens a task about the turn's text, unless the same one is open. */
export function openTask(
  turn,
  kind,
  car,
  { note = null, change = null, listingId, messageId } = {},
) {
  const task = {
    kind,
    messageId: messageId ?? turn.message?.id ?? null,
    carId: car?.id ?? null,
    listingId: listingId ?? car?.listingId ?? null,
    note,
    change,
  };
  const isSame = (other) =>
    Object.keys(task).every((key) => JSON.stringify(other[key]) === JSON.stringify(task[key]));
  if (!turn.tasks.some(isSame)) turn.tasks.push(task);
}

export const hasTask = (turn, kind, car) =>
  turn.tasks.some((task) => task.kind === kind && (!car || task.carId === car.id));

/** Opens a task unless the car has one of that kind, from this text or any other. */
export function ensureTask(turn, kind, car) {
  if (!hasTask(turn, kind, car)) openTask(turn, kind, car);
}

export const textHasTask = ({ tasks, message }, kind) =>
  tasks.some((task) => task.kind === kind && task.messageId === message.id);

// These can end without anybody reading the text that opened them.
const NOT_ABOUT_WORDS = ['readyForDraft', 'needsPhotos', 'whichCar', 'optedOut', 'maybeStop'];

export const staffWillSeeText = ({ tasks, message }) =>
  tasks.some(({ kind, messageId }) => messageId === message.id && !NOT_ABOUT_WORDS.includes(kind));

/** Ends the tasks of these kinds, because their remedy has happened. */
export function closeTasks(turn, kinds, isRemedied = () => true) {
  turn.tasks = turn.tasks.filter((task) => !(kinds.includes(task.kind) && isRemedied(task)));
}

export const ofCar = (car) => (task) => task.carId === car.id;
