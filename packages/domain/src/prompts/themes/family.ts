import type { ThemeTemplates } from '../prompt';

export const FAMILY_TEMPLATES: ThemeTemplates = {
  mealtime: {
    en: 'Picture an everyday meal when you were growing up. Who was there, and who did the talking?',
    es: 'Imagina una comida cualquiera en la casa donde creciste. ¿Quiénes estaban y quién hablaba más?',
  },
  catchphrase: {
    en: 'Which phrase can you hear in {name}’s voice, and when have you heard it?',
    es: '¿Qué frase oyes siempre con la voz de {name} y en qué momentos se la has escuchado?',
  },
  dish: {
    en: 'Which dish means family to you, and how is it made?',
    es: '¿Qué plato te sabe a familia y cómo se prepara?',
  },
  'funniest-story': {
    en: 'Which family story still makes everyone laugh?',
    es: '¿Qué anécdota sigue haciendo reír a toda la familia?',
  },
  'first-memory-of': {
    en: 'What is your earliest memory of {name}?',
    es: '¿Cuál es tu primer recuerdo de {name}?',
  },
  hands: {
    en: 'Think of the hands of someone who raised you. What are they busy doing?',
    es: 'Piensa en las manos de alguien que te crio. ¿Qué están haciendo?',
  },
  'oldest-relative': {
    en: 'Who is the oldest relative you ever knew, and what was a visit like?',
    es: '¿Quién es el pariente de más edad que llegaste a conocer y cómo eran las visitas?',
  },
  taste: {
    en: 'Which food or drink brings {name} straight to mind, and why?',
    es: '¿Qué comida o bebida te hace pensar enseguida en {name}, y por qué?',
  },
  'big-day': {
    en: 'Which day of the year mattered most in your home, and how did you get ready for it?',
    es: '¿Cuál era el día más importante del año en tu casa y cómo eran los preparativos?',
  },
  character: {
    en: 'Who was the great character of the family, and how did they earn that reputation?',
    es: '¿Quién era todo un personaje en la familia y cómo se ganó la fama?',
  },
  'at-gatherings': {
    en: 'Picture a family gathering. Where is {name}, and what is going on there?',
    es: 'Imagina una reunión familiar. ¿Dónde está {name} y qué pasa a su alrededor?',
  },
  heirloom: {
    en: 'Choose something that was handed down to you. Whose hands has it passed through?',
    es: 'Elige algo que hayas heredado. ¿Por qué manos ha pasado?',
  },
  'private-word': {
    en: 'Which word or expression does only your family understand, and where did it come from?',
    es: '¿Qué palabra o expresión solo se entiende en tu familia y de dónde salió?',
  },
  'laughing-together': {
    en: 'When did you and {name} laugh until it hurt?',
    es: '¿Cuándo te reíste con {name} hasta que te dolió la barriga?',
  },
  origins: {
    en: 'What were you told about where your family came from?',
    es: '¿Qué te contaron sobre los orígenes de tu familia?',
  },
  'house-rule': {
    en: 'What was the firmest rule in the home you grew up in, and who dared to break it?',
    es: '¿Cuál era la regla más estricta de tu casa y quién se atrevía a romperla?',
  },
  'inherited-habit': {
    en: 'What do you catch yourself doing just like {name}?',
    es: '¿Qué te sorprendes haciendo igualito que {name}?',
  },
  ally: {
    en: 'Who was your closest ally in the family, and what did you get away with together?',
    es: '¿Quién era tu cómplice en la familia y cuál fue su mejor jugada contigo?',
  },
  'chosen-family': {
    en: 'Who became family without being related to you, and how did that happen?',
    es: '¿Quién llegó a ser de la familia sin ser pariente y cómo ocurrió?',
  },
  'just-you-two': {
    en: 'Tell about a time when you had {name} all to yourself.',
    es: 'Habla de una ocasión en que tuviste a {name} solo para ti.',
  },
  'group-photo': {
    en: 'Find a family photo you love. What happened just before and just after it was taken?',
    es: 'Busca una foto familiar que te encante. ¿Qué pasó justo antes y justo después?',
  },
  'new-arrival': {
    en: 'Tell about the day a child joined your family.',
    es: 'Cuenta cómo fue el día en que llegó una niña o un niño a tu familia.',
  },
  'started-tradition': {
    en: 'Which family custom exists because of {name}?',
    es: '¿Qué costumbre familiar existe gracias a {name}?',
  },
  'lean-times': {
    en: 'How did your family make things stretch when there was not much to go around?',
    es: '¿Cómo se las arreglaba tu familia cuando había poco para repartir?',
  },
  'celebration-mishap': {
    en: 'Which family celebration went wonderfully wrong?',
    es: '¿Qué celebración familiar salió tan mal que acabó siendo inolvidable?',
  },
  'with-children': {
    en: 'Describe a moment you saw between {name} and a small child.',
    es: 'Describe un momento que hayas visto compartir a {name} con un niño o una niña.',
  },
  'music-at-home': {
    en: 'What music filled your home, and who chose it or made it?',
    es: '¿Qué música sonaba en tu casa y quién la ponía o la tocaba?',
  },
  visitors: {
    en: 'What happened in your home when visitors turned up unannounced?',
    es: '¿Qué pasaba en tu casa cuando llegaban visitas sin avisar?',
  },
  'telling-look': {
    en: 'Which look or gesture from {name} does the whole family know how to read?',
    es: '¿Qué mirada o gesto de {name} sabe interpretar toda la familia?',
  },
  resemblance: {
    en: 'Who in the family are you said to take after, and in what ways?',
    es: '¿A quién de la familia dicen que saliste, y en qué?',
  },
  'distant-news': {
    en: 'How did news travel between relatives who lived apart? Tell about one message you remember.',
    es: '¿Cómo llegaban las noticias de los parientes que vivían lejos? Habla de un mensaje que recuerdes.',
  },
  'in-a-crisis': {
    en: 'Tell about a time when the family leaned on {name}.',
    es: 'Habla de una ocasión en que la familia se apoyó en {name}.',
  },
  legend: {
    en: 'Which family legend do you suspect has grown in the telling?',
    es: '¿Qué leyenda familiar sospechas que ha ido creciendo de tanto contarla?',
  },
  'friendly-dispute': {
    en: 'What small thing has your family been cheerfully arguing about for years?',
    es: '¿Sobre qué tontería lleva años discutiendo tu familia sin ponerse de acuerdo?',
  },
  newcomer: {
    en: 'How did {name} make someone new to the family feel at home?',
    es: '¿Qué hizo {name} para que alguien que llegaba a la familia se sintiera en casa?',
  },
  'never-met': {
    en: 'Which relative do you wish you had met, and what do you know about them?',
    es: '¿A qué pariente te habría gustado conocer y qué sabes de su vida?',
  },
  'evening-pastime': {
    en: 'How did your family pass an evening at home?',
    es: '¿Cómo se entretenía tu familia en casa al caer la noche?',
  },
  pockets: {
    en: 'What would you expect to find in {name}’s pockets or bag, and why?',
    es: '¿Qué esperarías encontrar en los bolsillos o en el bolso de {name}, y por qué?',
  },
  sacrifice: {
    en: 'What did someone in your family give up for you that you only understood later?',
    es: '¿A qué renunció por ti alguien de tu familia sin que lo entendieras hasta mucho después?',
  },
  'good-luck': {
    en: 'What did your family do for good luck, or to keep bad luck away?',
    es: '¿Qué se hacía en tu familia para atraer la buena suerte o espantar la mala?',
  },
  'caught-out': {
    en: 'What happened when {name} caught you doing something you should not have been doing?',
    es: '¿Qué pasó cuando {name} te descubrió haciendo algo que no debías?',
  },
  'caring-for': {
    en: 'Tell about a time when it was your turn to look after someone in the family.',
    es: 'Habla de una época en que te tocó cuidar a alguien de la familia.',
  },
  reunion: {
    en: 'Tell about seeing a relative again after a long time apart.',
    es: 'Cuenta cómo fue reencontrarte con un familiar después de mucho tiempo.',
  },
  'playing-games': {
    en: 'What have you learned about {name} over cards, a ball or a board game?',
    es: '¿Qué has descubierto de {name} jugando a las cartas, a la pelota o a un juego de mesa?',
  },
  'big-purchase': {
    en: 'Which new thing caused the most excitement when it arrived in your home?',
    es: '¿Qué novedad causó más revuelo cuando llegó a tu casa?',
  },
  'family-name': {
    en: 'What is the story behind your family name, or a name that keeps coming back in the family?',
    es: '¿Qué historia hay detrás de tu apellido o de algún nombre que se repite en la familia?',
  },
  introduction: {
    en: 'Which one story would you tell to introduce {name} to a child born fifty years from now?',
    es: '¿Qué historia elegirías para presentarle a {name} a alguien que nazca dentro de cincuenta años?',
  },
  'other-side': {
    en: 'When did you first see someone who raised you as a person with a life of their own?',
    es: '¿Cuándo te diste cuenta de que quien te crio tenía también su propia vida?',
  },
  'lost-custom': {
    en: 'Which family custom has faded away, and how would you bring it back?',
    es: '¿Qué costumbre familiar se ha ido perdiendo y cómo la recuperarías?',
  },
  'morning-routine': {
    en: 'What do you remember of an ordinary morning under the same roof as {name}?',
    es: '¿Qué recuerdas de una mañana cualquiera bajo el mismo techo que {name}?',
  },
};
