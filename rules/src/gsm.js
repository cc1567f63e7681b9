// The SMS alphabet. One character outside it cuts every part of a text from 160 characters to 70.
import { tidyLine } from './typed.js';

/** How many GSM-7 characters each part of a long text holds. */
export const PART_LENGTH = 153;

// The basic table only: each character of the extension table takes the room of two.
const OUTSIDE_GSM = /[^A-Za-z\d @£$¥èéùìòÇØøÅå_ÆæßÉ!"#%&'()*+,./:;<=>?¡ÄÖÑÜ§¿äöñüà-]/gu;

const STAND_INS = [
  [/[‘’‚‛`´ʼ′]/g, "'"],
  [/[“”„«»″]/g, '"'],
  [/[\p{Pd}~·•]/gu, '-'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[|\\]/g, '/'],
  [/[™®©]/g, ''],
];
// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  Œ: 'OE',
  œ: 'oe',
  ı: 'i',
  Þ: 'Th',
  þ: 'th',
};

const plainFormOf = (character) =>
  PLAIN_LETTERS[character] ?? character.normalize('NFKD').replace(OUTSIDE_GSM, '');

/** A name on one line in GSM-7: `Škoda` gives `Skoda`, and what has no likeness is left out. */
export function toGsm(name) {
  const punctuated = STAND_INS.reduce(
    (text, [pattern, standIn]) => text.replace(pattern, standIn),
    tidyLine(name).normalize('NFC'),
  );
  return tidyLine(punctuated.replace(OUTSIDE_GSM, plainFormOf));
}
