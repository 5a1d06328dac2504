import { createWordSet } from '../text';

// English and Spanish date words, in lower case and without accents.

/** Maps each space-separated word of `entries[index]` to `firstValue + index`. */
function indexWords(firstValue: number, entries: string[]): ReadonlyMap<string, number> {
  return new Map(
    entries.flatMap((words, index) => words.split(' ').map((word) => [word, firstValue + index])),
  );
}

export const MONTH_BY_WORD = indexWords(1, [
  'january jan enero ene',
  'february feb febr febrero',
  'march mar marzo mzo',
  'april apr abril abr',
  'may mayo',
  'june jun junio',
  'july jul julio',
  'august aug agosto ago agto',
  'september sep sept septiembre setiembre set',
  'october oct octubre',
  'november nov noviembre',
  'december dec diciembre dic',
]);

export const MONTH_BY_ROMAN_NUMERAL = indexWords(
  1,
  'i ii iii iv v vi vii viii ix x xi xii'.split(' '),
);

/** Sunday is 0, as in `Date`. */
export const WEEKDAY_BY_WORD = indexWords(0, [
  'sunday sun domingo dom',
  'monday mon lunes lun',
  'tuesday tue tues martes',
  'wednesday wed weds miercoles mie',
  'thursday thu thur thurs jueves jue',
  'friday fri viernes vie',
  'saturday sat sabado sab',
]);

export const DAY_BY_WORD = indexWords(
  1,
  `first primero uno, second dos, third tres, fourth cuatro, fifth cinco, sixth seis,
  seventh siete, eighth ocho, ninth nueve, tenth diez, eleventh once, twelfth doce,
  thirteenth trece, fourteenth catorce, fifteenth quince, sixteenth dieciseis,
  seventeenth diecisiete, eighteenth dieciocho, nineteenth diecinueve, twentieth veinte,
  twentyfirst veintiuno, twentysecond veintidos, twentythird veintitres,
  twentyfourth veinticuatro, twentyfifth veinticinco, twentysixth veintiseis,
  twentyseventh veintisiete, twentyeighth veintiocho, twentyninth veintinueve,
  thirtieth treinta, thirtyfirst treintauno`.split(/,\s+/),
);

/** Words that make the adjacent year a decade: "década de 1970", "los años 1970". */
export const DECADE_MARKERS = createWordSet('decade decada decenio anos los');

/** Decade names that leave the century open. */
export const DECADE_NAMES = createWordSet(`
  twenties thirties forties fifties sixties seventies eighties nineties
  cuarenta cincuenta sesenta setenta ochenta noventa
  veintes treintas cuarentas cincuentas sesentas setentas ochentas noventas
`);

export const STOP_WORDS = createWordSet('the of in on year day el la de del en a ano dia mes');

/** Approximations, and parts of a period that no precision stores. */
export const QUALIFIERS = createWordSet(`
  about abt around approx approximately roughly circa c ca maybe probably sometime ish
  est estimated cal calculated
  hacia alrededor aprox aproximadamente cerca sobre por como quiza quizas
  early mid middle late beginning start end principios comienzos inicios mediados finales fines
  spring summer autumn fall winter primavera verano otono invierno
`);

export const RANGE_WORDS = createWordSet(`
  before bef after aft between bet and or from to until till since through
  antes despues entre y o desde hasta al
`);
