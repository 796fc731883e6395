export const ACCOUNT_MESSAGES = {
  invalid_input: (reply?: { message?: string }) =>
    reply?.message ?? 'The request could not be read.',
  too_large: () => 'The request is too large.',
  not_found: () => 'The server does not know this request. Update the app and try again.',
  signed_out: () => 'Sign in to continue.',
  wrong_credentials: () =>
    'That email address and password do not match. Check them and try again.',
  wrong_password: () => 'That password is not right. Check it and try again.',
  wrong_code: () => 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_taken: () => 'This email address already has an account. Sign in, or reset your password.',
  too_many_attempts: (reply?: { message?: string }) =>
    reply?.message ?? 'Too many attempts. Wait a while and try again.',
  unavailable: () => 'Our server is having trouble. Try again in a few minutes.',
  no_server: () => 'This version of Paperpeti has no server to sign in to. Update the app.',
};
