import { HOUR_MS, mapApi, type Place } from '@storytelling/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useLocale } from '../../i18n';
import { createBasemapStyle } from '../../platform/map';
import { useEndpointQuery, useServices } from '../../shell';
import { MAX_PINNED_TEXT_SCALE, useTheme } from '../../ui';

/** Returns the URL of the street map style once it has answered. */
function useReachableStyleUrl(): string | undefined {
  const { fetch } = useServices();
  const { isDark } = useTheme();
  const { data } = useEndpointQuery(mapApi.getMapStyles, {}, { staleTime: HOUR_MS });
  const styleUrl = data?.styleUrls?.[isDark ? 'dark' : 'light'];
  const { data: isReachable } = useQuery({
    queryKey: ['mapStyle', styleUrl],
    queryFn: styleUrl ? async ({ signal }) => (await fetch(styleUrl, { signal })).ok : skipToken,
    staleTime: HOUR_MS,
  });
  return isReachable ? styleUrl : undefined;
}

/** The bundled basemap shows until the street map answers, and again if that fails to load. */
export function useMapStyle(labeledPlace: Place | undefined) {
  const { serverUrl } = useServices();
  const { language } = useLocale();
  const { colors, textScale } = useTheme();
  const styleUrl = useReachableStyleUrl();
  const [failedStyleUrl, setFailedStyleUrl] = useState<string>();

  const basemapStyle = useMemo(
    () =>
      createBasemapStyle({
        serverUrl,
        language,
        labeledPlace,
        textScale: Math.min(textScale, MAX_PINNED_TEXT_SCALE),
        colors: {
          land: colors.mapLand,
          water: colors.mapWater,
          settlement: colors.mapSettlement,
          border: colors.controlBorder,
          townName: colors.text,
          areaName: colors.textMuted,
        },
      }),
    [serverUrl, language, labeledPlace, textScale, colors],
  );

  return {
    mapStyle: styleUrl !== undefined && styleUrl !== failedStyleUrl ? styleUrl : basemapStyle,
    onStyleError: () => setFailedStyleUrl(styleUrl),
  };
}
