// The fields of accounts, read the same way by the forms and by the server.
import { checkedField, textField } from './fields.js';
import { tidyLine } from './typed.js';

export const MIN_PASSWORD_LENGTH = 8;

// bcrypt ignores whatever comes after this.
const MAX_PASSWORD_BYTES = 72;

const EMAIL = /^[^\s@<>(),;:"\\]+@(?:[a-z\d-]+\.)+[a-z\d-]+$/;

export const tidyEmail = (typed) => tidyLine(typed).toLowerCase();

export const isPasswordTooLong = (password) =>
  new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES;

export const EMAIL_FIELD = {
  ...checkedField(
    textField('Email', { maxLength: 254, tidy: tidyEmail }),
    (email) => !EMAIL.test(email) && 'Enter an email address such as name@example.com',
  ),
  required: true,
};

export const NEW_PASSWORD_FIELD = {
  label: 'Password',
  required: true,
  read(value) {
    if (value.length < MIN_PASSWORD_LENGTH) {
      return { error: `A password needs at least ${MIN_PASSWORD_LENGTH} characters` };
    }
    return isPasswordTooLong(value)
      ? { error: `A password can be at most ${MAX_PASSWORD_BYTES} plain characters` }
      : { value };
  },
};

export const DISPLAY_NAME_FIELD = textField('Name');
