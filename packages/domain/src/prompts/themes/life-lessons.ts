import type { ThemeTemplates } from '../prompt';

export const LIFE_LESSONS_TEMPLATES: ThemeTemplates = {
  'best-advice': {
    en: 'What is the best advice you were ever given, and when did you need it?',
    es: '¿Cuál es el mejor consejo que te han dado y cuándo te hizo falta?',
  },
  'by-example': {
    en: 'What did you learn from {name} just by watching?',
    es: '¿Qué aprendiste de {name} con solo observar?',
  },
  'small-pleasure': {
    en: 'Which small pleasure can still rescue a bad day for you?',
    es: '¿Qué pequeño placer todavía es capaz de arreglarte un mal día?',
  },
  'day-to-relive': {
    en: 'If you could live one ordinary day again, which would you choose?',
    es: 'Si pudieras volver a vivir un día común y corriente, ¿cuál elegirías?',
  },
  'advice-that-stuck': {
    en: 'Which advice from {name} did you ignore at first and value later?',
    es: '¿Qué consejo de {name} ignoraste al principio y valoraste después?',
  },
  'kind-stranger': {
    en: 'Tell about a stranger whose kindness you have never forgotten.',
    es: 'Habla de una persona desconocida cuya bondad no has olvidado.',
  },
  'lucky-mistake': {
    en: 'Which mistake or piece of bad luck turned out to be for the best?',
    es: '¿Qué error o golpe de mala suerte acabó siendo para bien?',
  },
  courage: {
    en: 'What is the bravest thing {name} ever did, as far as you know?',
    es: '¿Qué es lo más valiente que sabes que hizo {name}?',
  },
  proverb: {
    en: 'Which old saying has proved true in your life, and how?',
    es: '¿Qué refrán se ha cumplido en tu vida, y cómo?',
  },
  'changed-mind': {
    en: 'What did you once feel sure of and later change your mind about?',
    es: '¿Sobre qué cambiaste de opinión después de haberlo tenido muy claro?',
  },
  'inner-voice': {
    en: 'In which situations do you ask yourself what {name} would do, and what is the answer?',
    es: '¿En qué situaciones te preguntas qué haría {name}, y cuál es la respuesta?',
  },
  'despite-fear': {
    en: 'Tell about something you did even though your knees were shaking.',
    es: 'Cuenta algo que hiciste aunque te temblaban las piernas.',
  },
  crossroads: {
    en: 'What was the hardest decision you have had to make, and how did you make it?',
    es: '¿Cuál ha sido la decisión más difícil de tu vida y cómo la tomaste?',
  },
  'quiet-generosity': {
    en: 'Which kindness by {name} did you only hear about from someone else?',
    es: '¿De qué buena acción de {name} te enteraste por otra persona?',
  },
  'hard-year': {
    en: 'In a hard year, what got you out of bed in the morning?',
    es: 'En un año difícil, ¿qué te hacía levantarte por la mañana?',
  },
  'younger-self': {
    en: 'You have five minutes with yourself at eighteen. What do you say?',
    es: 'Tienes cinco minutos con tu yo de dieciocho años. ¿Qué le dices?',
  },
  setback: {
    en: 'How did you see {name} pick up and carry on after a setback?',
    es: '¿Cómo viste a {name} levantarse y seguir después de un revés?',
  },
  'learned-late': {
    en: 'What did you learn to do later in life than most people, and what got you started?',
    es: '¿Qué aprendiste a hacer más tarde que la mayoría y qué te animó a empezar?',
  },
  apology: {
    en: 'Tell about an apology, given or received, that made a difference.',
    es: 'Habla de una disculpa, tuya o de otra persona, que cambió las cosas.',
  },
  'stood-firm': {
    en: 'When did {name} refuse to budge, and what was at stake?',
    es: '¿Cuándo se negó {name} a dar su brazo a torcer y qué estaba en juego?',
  },
  'needless-worry': {
    en: 'What did you spend a long time worrying about that came out all right?',
    es: '¿Qué te quitó el sueño durante mucho tiempo y al final salió bien?',
  },
  'taught-by-child': {
    en: 'What has someone much younger than you taught you?',
    es: '¿Qué te ha enseñado alguien mucho más joven que tú?',
  },
  'well-timed-joke': {
    en: 'When did {name} make people laugh just when they needed it?',
    es: '¿Cuándo logró {name} hacer reír a los demás justo cuando hacía falta?',
  },
  'opened-eyes': {
    en: 'Which book, film or talk changed the way you saw things?',
    es: '¿Qué libro, película o charla cambió tu manera de ver las cosas?',
  },
  'worth-the-money': {
    en: 'What is the best money you ever spent, and what was the worst?',
    es: '¿Cuál es el dinero mejor gastado de tu vida, y cuál el peor?',
  },
  'unexpected-side': {
    en: 'When did {name} do something you would never have predicted?',
    es: '¿Cuándo hizo {name} algo que jamás te habrías esperado?',
  },
  'costly-truth': {
    en: 'Tell about a time when telling the truth was not the easy thing to do.',
    es: 'Habla de una ocasión en que decir la verdad no era lo más fácil.',
  },
  'asking-for-help': {
    en: 'When did you have to ask for help, and what came of it?',
    es: '¿Cuándo tuviste que pedir ayuda y qué resultó de ello?',
  },
  'second-chance': {
    en: 'How did {name} respond when you made a real mess of something?',
    es: '¿Cómo reaccionó {name} cuando metiste la pata de verdad?',
  },
  'ignored-advice': {
    en: 'Which advice are you glad you did not follow?',
    es: '¿Qué consejo te alegras de no haber seguido?',
  },
  history: {
    en: 'Which moment in history touched your own life most, and where were you?',
    es: '¿Qué momento histórico marcó más tu vida y dónde estabas?',
  },
  'enjoying-life': {
    en: 'What has {name} shown you about enjoying life?',
    es: '¿Qué te ha enseñado {name} sobre disfrutar de la vida?',
  },
  wonder: {
    en: 'When have you stood still out of sheer wonder?',
    es: '¿Cuándo te has quedado sin palabras de puro asombro?',
  },
  habit: {
    en: 'Which habit took you the most effort to start or to give up, and what finally worked?',
    es: '¿Qué hábito te costó más adquirir o dejar, y qué funcionó al final?',
  },
  'understood-later': {
    en: 'What do you understand about {name} now that you could not when you were younger?',
    es: '¿Qué entiendes ahora de {name} que no entendías cuando eras más joven?',
  },
  'letting-go': {
    en: 'What did you let go of and feel lighter for it?',
    es: '¿Qué dejaste atrás que te quitó un peso de encima?',
  },
  'growing-older': {
    en: 'What has been the nicest surprise about getting older?',
    es: '¿Cuál ha sido la sorpresa más agradable de cumplir años?',
  },
  'treating-people': {
    en: 'Which encounter best shows the way {name} has treated strangers?',
    es: '¿Qué encuentro muestra mejor el trato de {name} con la gente desconocida?',
  },
  'better-now': {
    en: 'What is better in the world now than when you were young, and when did you notice?',
    es: '¿Qué es mejor en el mundo de hoy que en el de tu juventud y cuándo lo notaste?',
  },
  'years-of-trying': {
    en: 'What took you years of trying, and what kept you at it?',
    es: '¿Qué te llevó años conseguir y qué te hizo seguir intentándolo?',
  },
  disagreement: {
    en: 'What did you and {name} see differently, and what did you take from that?',
    es: '¿En qué no coincidías con {name} y qué aprendiste de esa diferencia?',
  },
  'finding-calm': {
    en: 'What do you do when you need to find calm, and where did you learn it?',
    es: '¿Qué haces cuando necesitas recuperar la calma y dónde lo aprendiste?',
  },
  enough: {
    en: 'Tell about a time when you had very little and felt that it was enough.',
    es: 'Habla de una época en que tenías muy poco y sentías que era suficiente.',
  },
  'passing-on': {
    en: 'Which lesson from {name} have you found yourself passing on, and to whom?',
    es: '¿Qué enseñanza de {name} has acabado transmitiendo tú, y a quién?',
  },
  'helping-in-grief': {
    en: 'What have you found really helps a person who is going through a sad time?',
    es: 'Según tu experiencia, ¿qué ayuda de verdad a quien pasa por un momento triste?',
  },
  'still-to-do': {
    en: 'What would you still love to try, and what draws you to it?',
    es: '¿Qué te encantaría probar todavía y qué te atrae de ello?',
  },
  'unasked-question': {
    en: 'What have you always wanted to ask {name}, and why?',
    es: '¿Qué has querido preguntarle siempre a {name}, y por qué?',
  },
  'saying-yes': {
    en: 'What did you say yes to on a whim, and where did it lead?',
    es: '¿A qué dijiste que sí sin pensarlo y adónde te llevó?',
  },
  'over-the-years': {
    en: 'How have you seen {name} change over the years, and what has stayed the same?',
    es: '¿En qué has visto cambiar a {name} con los años y qué se ha mantenido igual?',
  },
  'hundred-years': {
    en: 'Someone in your family finds this a hundred years from now. What do you want them to know?',
    es: 'Alguien de tu familia encuentra esto dentro de cien años. ¿Qué quieres que sepa?',
  },
};
