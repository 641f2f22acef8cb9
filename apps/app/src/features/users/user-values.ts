import { type User, userInput } from '@visitor-sign/core/users';
import * as z from 'zod';

export interface UserValues extends Omit<z.input<typeof userInput>, 'password' | 'pin'> {
  /** Empty keeps what the user has. */
  password: string;
  pin: string;
  removePassword: boolean;
  removePin: boolean;
}

const UNTOUCHED = { password: '', pin: '', removePassword: false, removePin: false };

export const blankUser: UserValues = {
  ...UNTOUCHED,
  name: '',
  email: '',
  phone: '',
  role: 'employee',
  buildingIds: [],
};

/** Without the question, which its user may change while the form is open. */
export const valuesOfUser = ({ securityQuestion: _question, ...user }: User): UserValues => ({
  ...user,
  ...UNTOUCHED,
});

const secret = (typed: string, remove: boolean) => (remove ? null : typed || undefined);

export const userSchema = z
  .custom<UserValues>()
  .transform(
    ({ removePassword, removePin, ...values }): z.input<typeof userInput> => ({
      ...values,
      password: secret(values.password, removePassword),
      pin: secret(values.pin, removePin),
    }),
  )
  .pipe(userInput);
