import type { Language } from '@storytelling/domain';
import { SPANISH_CITY_NAMES } from './spanish-city-names';

/** The cities whose IANA identifier is abbreviated, outdated or stripped of its accents. */
const CITY_NAMES: Partial<Record<string, string>> = {
  Asmera: 'Asmara',
  Asuncion: 'Asunción',
  Bahia_Banderas: 'Bahía de Banderas',
  Belem: 'Belém',
  Bogota: 'Bogotá',
  Calcutta: 'Kolkata',
  Canary: 'Canary Islands',
  Cancun: 'Cancún',
  Christmas: 'Christmas Island',
  Ciudad_Juarez: 'Ciudad Juárez',
  Comoro: 'Comoros',
  Cordoba: 'Córdoba',
  Curacao: 'Curaçao',
  DumontDUrville: "Dumont d'Urville",
  Easter: 'Easter Island',
  El_Aaiun: 'El Aaiún',
  Enderbury: 'Kanton',
  Faeroe: 'Faroe Islands',
  Galapagos: 'Galápagos',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Lome: 'Lomé',
  Lower_Princes: "Lower Prince's Quarter",
  Mazatlan: 'Mazatlán',
  Merida: 'Mérida',
  Ndjamena: "N'Djamena",
  Noronha: 'Fernando de Noronha',
  Ponape: 'Pohnpei',
  Rangoon: 'Yangon',
  Reunion: 'Réunion',
  Rio_Gallegos: 'Río Gallegos',
  Saigon: 'Ho Chi Minh City',
  Sao_Paulo: 'São Paulo',
  Sao_Tome: 'São Tomé',
  St_Barthelemy: 'St Barthélemy',
  St_Johns: "St John's",
  Tirane: 'Tirana',
  Truk: 'Chuuk',
  Tucuman: 'Tucumán',
};

const CITY_NAMES_BY_LANGUAGE: Record<Language, typeof CITY_NAMES> = {
  en: CITY_NAMES,
  es: { ...CITY_NAMES, ...SPANISH_CITY_NAMES },
};

/** Includes the state or country where `timeZone` has one, as in "Center, North Dakota". */
export function getCityName(timeZone: string, language: Language): string {
  return timeZone
    .slice(timeZone.indexOf('/') + 1)
    .split('/')
    .map((segment) => CITY_NAMES_BY_LANGUAGE[language][segment] ?? segment.replaceAll('_', ' '))
    .reverse()
    .join(', ');
}

function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/** Returns the zones whose identifier or city name contains `searchText`, ordered by city name. */
export function searchTimeZones(
  timeZones: string[],
  searchText: string,
  language: Language,
): string[] {
  const searchKey = toSearchKey(searchText);
  return timeZones
    .map((timeZone) => ({ timeZone, nameKey: toSearchKey(getCityName(timeZone, language)) }))
    .filter(
      ({ timeZone, nameKey }) =>
        nameKey.includes(searchKey) || toSearchKey(timeZone).includes(searchKey),
    )
    .sort((left, right) => (left.nameKey < right.nameKey ? -1 : 1))
    .map(({ timeZone }) => timeZone);
}
