// What the worker threads run.
import bcrypt from 'bcryptjs';

export const hashPassword = ({ password, cost }) => bcrypt.hashSync(password, cost);

export const checkPassword = ({ password, hash }) => bcrypt.compareSync(password, hash);
