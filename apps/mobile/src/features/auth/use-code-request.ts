import { authApi, MINUTE_MS, SIGN_IN_CODE_TTL_MINUTES } from '@storytelling/domain';
import { useState } from 'react';
import { z } from 'zod';
import { useLocale } from '../../i18n';
import { defineDevicePreference, useClient, useServices } from '../../shell';

// Stored, since a phone can end the app or reload the page while the user reads the e-mail.
const useStoredRequest = defineDevicePreference(
  'signInCodeRequest',
  z.object({ email: z.string(), expiresAtMs: z.number() }).nullable().catch(null),
);

export function useCodeRequest() {
  const { api } = useClient();
  const { clock } = useServices();
  const { language } = useLocale();
  const [request, setRequest] = useStoredRequest();
  const [mountedAtMs] = useState(clock.now);
  const openCodeStep = (email: string) =>
    setRequest({ email, expiresAtMs: clock.now() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS });
  return {
    /** The address that a code was sent to, or null. */
    email: request && request.expiresAtMs > mountedAtMs ? request.email : null,
    requestCode: async (email: string) => {
      await api.call(authApi.requestCode, { body: { email, language } });
      openCodeStep(email);
    },
    openCodeStep,
    clearRequest: () => setRequest(null),
  };
}
