const posting = url => async (http, data) =>
  (await http.asPublic({ method: 'post', url, data })).data;

export const signInRequests = {
  signUp: posting('/auth/sign-up'),
  withPassword: posting('/auth/sign-in'),
  sendEmail: posting('/auth/email/request'),
  check: posting('/auth/email/check'),
  withEmail: posting('/auth/email/sign-in'),
  withNewPassword: posting('/auth/email/reset-password'),
  revoke: posting('/auth/sign-out'),
};
