// What a row of the course can do. A `turn` is a copy of the state, joined with the event, on which
// rows also leave these notes for the rest of the step:
//   lines, form, urgency   the reply so far, how to put the question after it, and how soon to send it
//   hasProgress            the text moved a car on, so it is no miss
//   added                  facts that it gave unasked, to repeat back
//   needsStaff             the seller should be told that a person will read it
//   staffAsked, awaited    what `thread.course` held of these before this text used them up

/** Adds a line to the turn's one reply. */
export function say(turn, line) {
  if (!turn.lines.includes(line)) turn.lines.push(line);
}

/** Has the reply end with the current question: `plain`, or `again` after a text that missed it. */
export function ask(turn, form = 'plain') {
  turn.thread.course.isHeld = false;
  turn.form = form;
}

/** Leaves something for the server to do. */
export const cause = (turn, type, details) => void turn.effects.push({ type, ...details });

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

// These end for reasons that have nothing to do with the words of the text that opened them.
const NOT_ABOUT_WORDS = ['readyForDraft', 'needsPhotos', 'whichCar', 'optedOut', 'maybeStop'];

/** Whether the turn's text has a task of this kind. */
export const hasOpened = ({ tasks, message }, kind) =>
  tasks.some((task) => task.kind === kind && task.messageId === message.id);

/** Whether staff will be shown the turn's text. */
export const isBeforeStaff = ({ tasks, message }) =>
  tasks.some(({ kind, messageId }) => messageId === message.id && !NOT_ABOUT_WORDS.includes(kind));

/** Ends the tasks of these kinds, because their remedy has happened. */
export function closeTasks(turn, kinds, isRemedied = () => true) {
  turn.tasks = turn.tasks.filter((task) => !(kinds.includes(task.kind) && isRemedied(task)));
}

export const ofCar = (car) => (task) => task.carId === car.id;
