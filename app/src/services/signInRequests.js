const post = async (http, url, data) =>
  (await http.asPublic({ method: 'post', url, data })).data;

export const signInRequests = {
  withPassword: (http, form) => post(http, '/auth/sign-in', form),
  revoke: (http, refreshToken) =>
    post(http, '/auth/sign-out', { refreshToken }),
};
