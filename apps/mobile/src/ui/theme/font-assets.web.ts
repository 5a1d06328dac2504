import Inter_400Regular from '../../../assets/fonts/Inter_400Regular.woff2';
import Inter_600SemiBold from '../../../assets/fonts/Inter_600SemiBold.woff2';
import Literata_400Regular from '../../../assets/fonts/Literata_400Regular.woff2';
import Literata_400Regular_Italic from '../../../assets/fonts/Literata_400Regular_Italic.woff2';
import Literata_600SemiBold from '../../../assets/fonts/Literata_600SemiBold.woff2';

/** Subsets of the faces that phones bundle whole. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
};
