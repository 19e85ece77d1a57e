import type { SocialCredential, SocialProvider } from '../../adapters/system';
import type { Schemas, User } from '../../services/apiTypes';
import { baseApi } from './baseApi';

type SignInResult = Schemas['SignInResult'];

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listProviders: build.query<SocialProvider[], undefined>({
      query: () => ({ url: '/auth/providers' }),
      transformResponse: ({ providers }: { providers: SocialProvider[] }) => providers,
    }),
    sendEmailCode: build.mutation<undefined, Schemas['CreateEmailCodeRequest']>({
      query: data => ({ method: 'POST', url: '/auth/email-codes', data }),
    }),
    createEmailSession: build.mutation<SignInResult, Schemas['CreateEmailSessionRequest']>({
      query: data => ({ method: 'POST', url: '/auth/email-sessions', data }),
    }),
    createSocialSession: build.mutation<SignInResult, SocialCredential>({
      query: data => ({ method: 'POST', url: '/auth/social-sessions', data }),
    }),
    updateUser: build.mutation<User, Schemas['UpdateUserRequest']>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
    }),
    createReport: build.mutation<undefined, Schemas['CreateReportRequest']>({
      query: data => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});
