import type { AccountClient } from '@storytelling/client';
import { accountApi, type Language } from '@storytelling/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../i18n';

const PREFERENCE_KEY = 'reportedLanguage';

/**
 * Sets the language of e-mails whenever this device's language changes. Comparing with the
 * account's language instead would let two devices overwrite it in turns.
 */
export function useLanguageSync({ api, preferences, syncStatus }: AccountClient): void {
  const { language } = useLocale();
  const isOnline = useStore(syncStatus, (status) => status.isOnline);
  const { mutate: reportLanguage } = useMutation({
    scope: { id: PREFERENCE_KEY },
    async mutationFn(value: Language) {
      if (preferences.values.getState()[PREFERENCE_KEY] === value) return;
      await api.call(accountApi.updateAccount, { body: { language: value } });
      await preferences.setValue(PREFERENCE_KEY, value);
    },
  });
  useEffect(() => {
    if (isOnline) reportLanguage(language);
  }, [isOnline, language, reportLanguage]);
}
