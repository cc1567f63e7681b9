// What a dealer can have texted to their mobile, and the code that proves the mobile is theirs.
import { checkedField, textField } from './fields.js';
import { NOTIFICATION_KINDS } from './notifications.js';
import { tidyCode } from './typed.js';

export const TEXT_CHOICES = {
  outcomes: 'Outcomes only',
  cars: 'Outcomes and new cars',
};

/** The choices under which a kind of notification is texted. */
export function choicesTexting(kind) {
  const { isOutcome, isNewCar } = NOTIFICATION_KINDS[kind];
  if (isOutcome) return Object.keys(TEXT_CHOICES);
  return isNewCar ? ['cars'] : [];
}

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

export const MOBILE_FIELD = { ...textField('Mobile', { maxLength: 30 }), required: true };

export const CODE_FIELD = {
  ...checkedField(
    textField('Code', { tidy: tidyCode }),
    (code) =>
      (code.length !== CODE_LENGTH || /\D/.test(code)) && `The code has ${CODE_LENGTH} digits`,
  ),
  required: true,
};
