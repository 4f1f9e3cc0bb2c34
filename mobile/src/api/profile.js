import { useWrite } from './useWrite.js';

const useProfileWrite = (method, url, options) =>
  useWrite({
    request: (api, data) => api.request({ method, url, data }),
    changes: ['people.changed'],
    ...options,
  });

export const useChangeName = (options) => useProfileWrite('PATCH', '/me', options);
export const useChangeEmail = (options) => useProfileWrite('POST', '/me/email', options);
export const useChangePassword = (options) => useProfileWrite('POST', '/me/password', options);
export const useVerifyEmail = (options) => useProfileWrite('POST', '/me/verify', options);
export const useDeleteAccount = (options) => useProfileWrite('POST', '/me/delete', options);
export const useSignOutOthers = (options) =>
  useProfileWrite('POST', '/auth/logout-others', options);
export const useRequestVerification = (options) =>
  useProfileWrite('POST', '/me/verification-code', options);
