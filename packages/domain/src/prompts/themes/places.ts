import type { ThemeTemplates } from '../prompt';

export const PLACES_TEMPLATES: ThemeTemplates = {
  'front-door': {
    en: 'Step inside the first home you remember. What do you see as you walk through?',
    es: 'Entra en la primera casa que recuerdas. ¿Qué vas viendo al recorrerla?',
  },
  'where-you-picture': {
    en: 'When you think of {name}, what place do you see?',
    es: 'Cuando piensas en {name}, ¿qué lugar te viene a la mente?',
  },
  'one-more-hour': {
    en: 'If you could spend an hour anywhere you have ever been, where would you go?',
    es: 'Si pudieras pasar una hora en cualquier lugar donde hayas estado, ¿adónde irías?',
  },
  street: {
    en: 'Take a walk down the street or path where you grew up. Who do you pass?',
    es: 'Date un paseo por la calle o el camino donde creciste. ¿Con quién te cruzas?',
  },
  'trip-together': {
    en: 'Tell about a trip, long or short, that you took with {name}.',
    es: 'Habla de un viaje, largo o corto, que hiciste con {name}.',
  },
  'first-journey': {
    en: 'What was your first long journey, and what did you take with you?',
    es: '¿Cuál fue tu primer viaje largo y qué llevabas contigo?',
  },
  'own-place': {
    en: 'Describe the first place you could call your own. What did you put in it first?',
    es: 'Describe el primer lugar que pudiste llamar tuyo. ¿Qué fue lo primero que pusiste en él?',
  },
  'arriving-at-home': {
    en: 'Imagine arriving at {name}’s home. What do you smell and hear first?',
    es: 'Imagina que llegas a casa de {name}. ¿Qué es lo primero que hueles y oyes?',
  },
  water: {
    en: 'Which sea, river or lake do you know best, and what did you do there?',
    es: '¿Qué mar, río o lago conoces mejor y qué hacías allí?',
  },
  market: {
    en: 'Describe a shop or market where they knew you by name.',
    es: 'Describe una tienda o un mercado donde te conocían por tu nombre.',
  },
  'usual-seat': {
    en: 'Which chair or corner will always belong to {name}, and what is within reach of it?',
    es: '¿Qué asiento o rincón será siempre de {name} y qué cosas hay a su alcance?',
  },
  window: {
    en: 'Which view from a window do you know by heart?',
    es: '¿Qué vista desde una ventana te sabes de memoria?',
  },
  'moving-day': {
    en: 'Tell about a day you moved. What did you have to leave behind?',
    es: 'Cuenta un día de mudanza. ¿Qué tuviste que dejar atrás?',
  },
  birthplace: {
    en: 'How has {name} described their birthplace to you?',
    es: '¿Cómo te ha descrito {name} el lugar donde nació?',
  },
  'getting-lost': {
    en: 'Where did you get thoroughly lost, and what did you find?',
    es: '¿Dónde te perdiste por completo y qué encontraste?',
  },
  'meal-away': {
    en: 'Where did you eat the best meal you ever had away from home, and what was it?',
    es: '¿Dónde probaste la mejor comida fuera de casa y qué era?',
  },
  'shown-to-you': {
    en: 'Which place did {name} want you to see, and why did it matter?',
    es: '¿Qué lugar quiso {name} que conocieras y por qué era importante?',
  },
  'gone-now': {
    en: 'Which place that no longer exists would you like to show your family?',
    es: '¿Qué lugar que ya no existe te gustaría enseñarle a tu familia?',
  },
  'meeting-spot': {
    en: 'Where did everyone meet when you were young, and what went on there?',
    es: '¿Dónde se juntaba todo el mundo en tu juventud y qué pasaba allí?',
  },
  'travel-habits': {
    en: 'Picture {name} getting ready for a journey. How does the packing go?',
    es: 'Imagina a {name} preparándose para un viaje. ¿Cómo hace el equipaje?',
  },
  newcomer: {
    en: 'Tell about your first days somewhere you knew nobody.',
    es: 'Cuenta tus primeros días en un lugar donde no conocías a nadie.',
  },
  vehicle: {
    en: 'Which bicycle, car, bus or boat carried you the furthest, and what were its quirks?',
    es: '¿Qué bicicleta, auto, autobús o barco te llevó más lejos y qué mañas tenía?',
  },
  'big-move': {
    en: 'What do you know about the biggest move {name} ever made, and the reasons for it?',
    es: '¿Qué sabes de la mudanza más importante de {name} y de sus motivos?',
  },
  tree: {
    en: 'Tell about a tree, a garden or a field that has meant something to you.',
    es: 'Habla de un árbol, un jardín o un campo que haya significado algo para ti.',
  },
  homesick: {
    en: 'When you were far from home, what did you miss that you never expected to?',
    es: 'Estando lejos de casa, ¿qué extrañaste que nunca habrías imaginado?',
  },
  'out-walking': {
    en: 'Describe a walk around the neighborhood with {name}. Where do you stop?',
    es: 'Describe un paseo por el barrio con {name}. ¿Cuáles son las paradas?',
  },
  'going-back': {
    en: 'What was it like to return to a place after many years?',
    es: '¿Cómo fue volver a un lugar después de muchos años?',
  },
  'oddest-night': {
    en: 'What is the strangest place you have ever spent a night, and how did you end up there?',
    es: '¿Cuál es el sitio más raro donde has pasado una noche y cómo acabaste allí?',
  },
  'happiest-place': {
    en: 'Where have you seen {name} most at ease?',
    es: '¿Dónde has visto a {name} más a gusto?',
  },
  'second-home': {
    en: 'Whose home felt like a second home to you, and what made it so?',
    es: '¿Qué casa ajena fue como tu segundo hogar, y por qué?',
  },
  'night-sky': {
    en: 'Where did you see the most beautiful sky of your life, and who was with you?',
    es: '¿Dónde viste el cielo más hermoso de tu vida y con quién estabas?',
  },
  'on-the-walls': {
    en: 'What do you remember on the walls and shelves of a home where {name} lived?',
    es: '¿Qué recuerdas de las paredes y los estantes de una casa donde vivió {name}?',
  },
  'local-festival': {
    en: 'How did the place where you lived change on the day of a fair or festival?',
    es: '¿Cómo se transformaba el lugar donde vivías en un día de feria o de fiesta?',
  },
  'no-common-language': {
    en: 'Where did you have to make yourself understood without the right words, and how did you manage?',
    es: '¿Dónde tuviste que hacerte entender sin conocer las palabras y cómo te las arreglaste?',
  },
  'dreamed-of': {
    en: 'Which faraway place have you heard {name} dream about?',
    es: '¿Con qué lugar lejano has oído soñar a {name}?',
  },
  souvenir: {
    en: 'Pick something in your home that came from somewhere else. How did it get to you?',
    es: 'Elige algo de tu casa que vino de otro lugar. ¿Cómo llegó a tus manos?',
  },
  'quiet-place': {
    en: 'Where have you gone when you needed to think?',
    es: '¿Adónde has ido cuando necesitabas pensar?',
  },
  'carried-along': {
    en: 'Which words, tastes or habits give away where {name} grew up?',
    es: '¿Qué palabras, gustos o costumbres delatan dónde creció {name}?',
  },
  'travel-mishap': {
    en: 'Where were you once stranded, and how did you get moving again?',
    es: '¿Dónde te quedaste una vez sin poder seguir el viaje y cómo lo resolviste?',
  },
  'first-sight': {
    en: 'What do you remember about first seeing a big city, a mountain or the open sea?',
    es: '¿Qué recuerdas de la primera vez que viste una gran ciudad, una montaña o el mar abierto?',
  },
  outdoors: {
    en: 'Tell about a day spent out in the open air with {name}.',
    es: 'Habla de un día al aire libre con {name}.',
  },
  'nearly-home': {
    en: 'Which sight along the way has always told you that you were nearly home?',
    es: '¿Qué señal del camino te ha avisado siempre de que ya estabas llegando a casa?',
  },
  'turning-season': {
    en: 'How could you tell that the season was changing in the place where you lived longest?',
    es: '¿En qué notabas el cambio de estación en el lugar donde más tiempo has vivido?',
  },
  'year-after-year': {
    en: 'Which place did you go back to year after year, and what did you do first on arriving?',
    es: '¿A qué lugar volvías año tras año y qué era lo primero que hacías al llegar?',
  },
  regular: {
    en: 'Where has {name} been a regular, and what would the people there say?',
    es: '¿Qué lugar ha frecuentado {name} y qué contaría la gente de allí?',
  },
  building: {
    en: 'Which building made you feel small the first time you went in, and why were you there?',
    es: '¿Qué edificio te impresionó la primera vez que entraste y a qué ibas?',
  },
  'visited-without': {
    en: 'Where have you been that made you wish {name} were there to see it?',
    es: '¿En qué lugar has pensado «ojalá {name} pudiera ver esto»?',
  },
  'almost-lived': {
    en: 'Where did you very nearly go to live, and what decided it?',
    es: '¿Adónde estuviste a punto de irte a vivir y qué inclinó la balanza?',
  },
  belonging: {
    en: 'When did a new place begin to feel like home?',
    es: '¿En qué momento empezaste a sentir como tuyo un lugar nuevo?',
  },
  'three-stops': {
    en: 'If you led a tour of {name}’s life, which three stops would you make?',
    es: 'Si guiaras un recorrido por la vida de {name}, ¿en qué tres lugares te detendrías?',
  },
};
