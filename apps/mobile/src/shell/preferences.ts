import { languageSchema } from '@storytelling/domain';
import { useCallback, useMemo } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { MAX_TEXT_SCALE } from '../ui';
import { useClient, useServices } from './services';

/** Returns a hook for a preference of this device. `schema` must supply a default with `catch`. */
export function defineDevicePreference<Value>(key: string, schema: z.ZodCatch<z.ZodType<Value>>) {
  return function usePreference(): [value: Value, setValue: (value: Value) => void] {
    const { preferences } = useClient();
    const { reportError } = useServices();
    const storedValue = useStore(preferences.values, (values) => values[key]);
    return [
      useMemo(() => schema.parse(storedValue), [storedValue]),
      useCallback(
        (value) => void preferences.setValue(key, value).catch(reportError),
        [preferences, reportError],
      ),
    ];
  };
}

/** Null follows the device. */
export const useLanguagePreference = defineDevicePreference(
  'language',
  languageSchema.nullable().catch(null),
);

/** Multiplies the system text size. */
export const useTextScalePreference = defineDevicePreference(
  'textScale',
  z.number().min(1).max(MAX_TEXT_SCALE).catch(1),
);
