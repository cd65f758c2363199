import { object, string } from 'yup';
import { textField } from './fields.js';

const email = textField(254)
  .lowercase()
  .required('Enter your email address')
  .email('Enter an email address like name@example.com');

const password = string()
  .required('Enter your password')
  .max(200, 'Use at most 200 characters');

export const signInRules = object({ email, password });

export const signUpRules = object({
  name: textField(80).required('Enter your name'),
  email,
  password: password.min(10, 'Use at least 10 characters'),
});
