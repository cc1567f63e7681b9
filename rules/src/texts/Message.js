// A text as words in clauses. Each part of the reader claims the words that it accounts for, and a
// claimed word then parts its neighbours as a comma would, which takes a run-on text apart.
//
//   word    `typed` as the seller wrote it, `plain` as `wordsOf` gives it, the `gap` before it, the
//           number of its `clause`, and the `role` under which it was claimed, or null
//   span    `{ from, to }`: the words from one position up to, but without, another
//   piece   a span of unclaimed words, which ends at a claimed word or with its clause
import { CLAUSE_END, TOKEN, plainOf } from './tokens.js';

export class Message {
  #unclaimedText = null;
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

  /** The positions of the first few words. */
  positions(most) {
    return [...this.words.slice(0, most).keys()];
  }

  plainAt(at) {
    return this.words[at]?.plain ?? '';
  }

  roleAt(at) {
    return this.words[at]?.role;
  }

  isUnclaimed(at) {
    return this.roleAt(at) === null;
  }

  /** Whether the word just before or just after a span was claimed under one of these roles. */
  isBeside({ from, to }, ...roles) {
    return roles.includes(this.roleAt(from - 1)) || roles.includes(this.roleAt(to));
  }

  hasRole(...roles) {
    return this.words.some(({ role }) => roles.includes(role));
  }

  get whole() {
    return { from: 0, to: this.words.length };
  }

  /** Whether this word and the one before it are unclaimed words of one clause. */
  continues(at) {
    return this.isUnclaimed(at) && this.isUnclaimed(at - 1) && !this.startsClause(at);
  }

  startsClause(at) {
    return this.words[at]?.clause !== this.words[at - 1]?.clause;
  }

  /** The unclaimed words, each piece on a line of its own and at its original offset. */
  get unclaimedText() {
    this.#unclaimedText ??= this.words
      .map(({ plain, role }, at) =>
        role ? '\n'.repeat(plain.length + 1) : plain + (this.continues(at + 1) ? ' ' : '\n'),
      )
      .join('');
    return this.#unclaimedText;
  }

  /** The spans of unclaimed words that a phrase matches, each with its `plain` words and `groups`. */
  find({ regexp }) {
    const text = this.unclaimedText;
    const spans = [];
    regexp.lastIndex = 0;
    for (let match = regexp.exec(text); match; match = regexp.exec(text)) {
      const [plain] = match;
      const from = this.#wordAtOffset.get(match.index);
      const to = this.#wordAtOffset.get(match.index + plain.length + 1);
      if (to > from) spans.push({ from, to, plain, groups: match.groups });
      else regexp.lastIndex += 1;
    }
    return spans;
  }

  has(phrase) {
    return phrase.isIn(this.unclaimedText);
  }

  claim({ from, to }, role) {
    for (const word of this.words.slice(from, to)) word.role ??= role;
    this.#unclaimedText = null;
  }

  release({ from, to }) {
    for (const word of this.words.slice(from, to)) word.role = null;
    this.#unclaimedText = null;
  }

  /** Claims every match of a phrase, and gives their spans. */
  take(phrase, role) {
    const spans = this.find(phrase);
    for (const span of spans) this.claim(span, role);
    return spans;
  }

  /** The piece around a span, reaching at most `reach` words each way. */
  pieceAround({ from, to }, reach = Infinity) {
    const piece = { from, to };
    const isWith = (at, other) => this.isUnclaimed(at) && !this.startsClause(Math.max(at, other));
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

  pieces() {
    return this.words.flatMap((_, at) =>
      this.isUnclaimed(at) && !this.continues(at)
        ? [this.pieceAround({ from: at, to: at + 1 })]
        : [],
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
    if (!this.isUnclaimed(from)) return [];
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
  hasQuestionMark(span) {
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
