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
  Truk: 'Chuuk',
  Tucuman: 'Tucumán',
};

/** Includes the state or country where `timeZone` has one, as in "Center, North Dakota". */
export function getCityName(timeZone: string): string {
  return timeZone
    .slice(timeZone.indexOf('/') + 1)
    .split('/')
    .map((segment) => CITY_NAMES[segment] ?? segment.replaceAll('_', ' '))
    .reverse()
    .join(', ');
}
