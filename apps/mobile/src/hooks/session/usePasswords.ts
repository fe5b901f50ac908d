import { accountRoutes, type PasswordChange, type Recovery } from '@modem/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/backend/api';
import { routeKey } from '@/services/backend/query';
import { phoneId } from '@/services/platform/phone-id';
import { useLanguage } from '../useLanguage';

type Call<Input> = UseMutationResult<unknown, Error, Input>;

export const usePasswordChange = (): Call<PasswordChange> =>
  useMutation({
    mutationFn: (body: PasswordChange) => api(accountRoutes.changePassword, { body }),
    gcTime: 0,
  });

export const useRecoveryOffer = (): UseQueryResult<{ bySms: boolean }> =>
  useQuery({
    queryKey: routeKey(accountRoutes.recoveryOffer),
    queryFn: () => api(accountRoutes.recoveryOffer, {}),
  });

export function useCodeRequest(): Call<string> {
  const language = useLanguage();
  return useMutation({
    mutationFn: (username: string) => api(accountRoutes.sendCode, { body: { username, language } }),
  });
}

export const useRecovery = (): Call<Recovery> =>
  useMutation({
    mutationFn: async (form: Recovery) =>
      api(accountRoutes.recover, { body: { ...form, phoneId: await phoneId() } }),
    gcTime: 0,
  });
