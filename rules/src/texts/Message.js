// A text as words in clauses. Each part of the reader claims the words that it accounts for, and a
// claimed word then parts its neighbours as a comma would, which takes a run-on text apart.
import { UNKNOWN_EMOJI } from './tidyText.js';

/** Phone numbers, addresses, dates and times are full of digits that are no facts. */
export const CONTACT = 'somecontact';
export const DATE = 'somedate';

const PHONE = /(?:(?:\+?61 ?|\(?0)[2-478]\)?(?:[ .-]?\d){8}|1[38]00(?: ?\d){6})(?!\d)/;
const ADDRESS = /(?:https?:|www\.)\S{1,200}|[\w.]{1,40}@\w{1,40}\.[\w.]{1,40}/;
const DATE_OR_TIME =
  /\d{1,2}(?:[/.-]\d{1,2}[/.-]\d{2,4}|\/(?:20\d\d|\d\d?)|:\d\d)(?![\dk]|,\d)|\d\d?(?:[.:]?\d\d)? ?[ap]m\b/;
// A comma or full stop between digits belongs to the number, unless a longer number starts there.
const WORD =
  /(?:[\p{L}\p{M}\d$]|(?<=[\p{L}\d])'(?=\p{L})|(?<=(?<!\d)\d{1,3}),(?=\d{1,3}(?!\d)|xxx)|(?<=(?<!\d)\d{1,2}),(?=\d{4}(?!\d))(?!19|20)|(?<=\d)\.(?=\d{1,3}(?!\d))){1,60}|&/u;
const TOKEN = new RegExp(
  `(${PHONE.source}|${ADDRESS.source})|(${DATE_OR_TIME.source})|${WORD.source}`,
  'giu',
);
const CLAUSE_END = new RegExp(`[\\n.,;!?|()${UNKNOWN_EMOJI}]| [-/]|[-/] `);

function plainOf([typed, contact, date]) {
  if (contact || date) return contact ? CONTACT : DATE;
  if (typed === '&') return 'and';
  const lower = typed.toLowerCase();
  return /^[a-z\d]+$/.test(lower) ? lower : lower.normalize('NFD').replace(/['\p{M}]/gu, '') || '_';
}

/** The words of a tidied text in lower case, without apostrophes or accents. */
export const wordsOf = (text) => Array.from(text.matchAll(TOKEN), plainOf);

/** A span is `{ from, to }`: the words from one place up to, but without, another. */
export class Message {
  #open = null;
  #clauseStarts = [];
  #wordAtOffset = new Map();

  constructor(source) {
    this.source = source;
    this.words = [];
    let offset = 0;
    for (const match of source.matchAll(TOKEN)) {
      const gap = source.slice(this.words.at(-1)?.end ?? 0, match.index);
      if (!this.words.length || CLAUSE_END.test(gap)) this.#clauseStarts.push(this.words.length);
      const clause = this.#clauseStarts.length - 1;
      const [typed] = match;
      const plain = plainOf(match);
      const end = match.index + typed.length;
      this.#wordAtOffset.set(offset, this.words.length);
      this.words.push({ typed, plain, gap, start: match.index, end, clause, role: null });
      offset += plain.length + 1;
    }
    this.#wordAtOffset.set(offset, this.words.length);
    this.#clauseStarts.push(this.words.length);
  }

  plainAt(at) {
    return this.words[at]?.plain ?? '';
  }

  isOpen(at) {
    return this.words[at]?.role === null;
  }

  /** Whether this word and the one before it are unclaimed words of one clause. */
  continues(at) {
    return this.isOpen(at) && this.isOpen(at - 1) && !this.startsClause(at);
  }

  startsClause(at) {
    return this.words[at]?.clause !== this.words[at - 1]?.clause;
  }

  /** The unclaimed words, each run on a line of its own and at its original offset. */
  get open() {
    this.#open ??= this.words
      .map(({ plain, role }, at) =>
        role ? '\n'.repeat(plain.length + 1) : plain + (this.continues(at + 1) ? ' ' : '\n'),
      )
      .join('');
    return this.#open;
  }

  /** The spans of unclaimed words that a phrase matches, each with its `plain` words and `groups`. */
  find({ regexp }) {
    const { open } = this;
    const spans = [];
    regexp.lastIndex = 0;
    for (let match = regexp.exec(open); match; match = regexp.exec(open)) {
      const [plain] = match;
      const from = this.#wordAtOffset.get(match.index);
      const to = this.#wordAtOffset.get(match.index + plain.length + 1);
      if (to > from) spans.push({ from, to, plain, groups: match.groups });
      else regexp.lastIndex += 1;
    }
    return spans;
  }

  has(phrase) {
    return phrase.isIn(this.open);
  }

  claim({ from, to }, role) {
    for (const word of this.words.slice(from, to)) word.role ??= role;
    this.#open = null;
  }

  release({ from, to }) {
    for (const word of this.words.slice(from, to)) word.role = null;
    this.#open = null;
  }

  /** Finds and claims. */
  take(phrase, role) {
    const spans = this.find(phrase);
    for (const span of spans) this.claim(span, role);
    return spans;
  }

  /** The run of unclaimed words around a span, reaching at most `reach` words each way. */
  pieceAround({ from, to }, reach = Infinity) {
    const piece = { from, to };
    const isWith = (at, other) => this.isOpen(at) && !this.startsClause(Math.max(at, other));
    while (from - piece.from < reach && isWith(piece.from - 1, piece.from)) piece.from -= 1;
    while (piece.to - to < reach && isWith(piece.to, piece.to - 1)) piece.to += 1;
    return piece;
  }

  /** The first word of a span that is none of the `openers`, or else its last. */
  startAfter({ from, to }, openers) {
    let at = from;
    while (at < to - 1 && openers.has(this.plainAt(at))) at += 1;
    return at;
  }

  /** Every run of unclaimed words. */
  pieces() {
    return this.words.flatMap((_, at) =>
      this.isOpen(at) && !this.continues(at) ? [this.pieceAround({ from: at, to: at + 1 })] : [],
    );
  }

  /** The unclaimed words of the clause just before a span. */
  before(span, reach = 8) {
    return this.plainOf({ from: this.pieceAround(span, reach).from, to: span.from });
  }

  after(span, reach = 8) {
    return this.plainOf({ from: span.to, to: this.pieceAround(span, reach).to });
  }

  /** The spans of unclaimed words that start at a word, from `longest` words down to one. */
  spansFrom(from, longest) {
    if (!this.isOpen(from)) return [];
    const spans = [{ from, to: from + 1 }];
    while (spans.length < longest && this.continues(spans[0].to)) {
      spans.unshift({ from, to: spans[0].to + 1 });
    }
    return spans;
  }

  clauseAround({ from, to }) {
    const [first, last] = [this.words[from], this.words[to - 1]];
    return { from: this.#clauseStarts[first.clause], to: this.#clauseStarts[last.clause + 1] };
  }

  /** Whether a question mark ends the clause of a span. */
  isAsked(span) {
    const { to } = this.clauseAround(span);
    return (this.words[to]?.gap ?? this.source.slice(this.words[to - 1].end)).includes('?');
  }

  wordsIn({ from, to }) {
    return this.words.slice(from, to);
  }

  plainOf({ from, to }, separator = ' ') {
    let plain = this.plainAt(from < to ? from : -1);
    for (let at = from + 1; at < to; at += 1) plain += separator + this.words[at].plain;
    return plain;
  }

  /** The seller's own words. */
  typedOf({ from, to }) {
    return this.source.slice(this.words[from].start, this.words[to - 1].end);
  }
}
