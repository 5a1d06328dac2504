import type { ThemeTemplates } from '../prompt';

export const WORK_TEMPLATES: ThemeTemplates = {
  'first-pay': {
    en: 'How did you earn your first money, and what did you do with it?',
    es: '¿Cómo ganaste tu primer dinero y qué hiciste con él?',
  },
  'first-day': {
    en: 'What do you remember about your very first day of work?',
    es: '¿Qué recuerdas de tu primer día de trabajo?',
  },
  'picture-at-work': {
    en: 'When you picture {name} hard at work, what do you see?',
    es: 'Cuando imaginas a {name} en plena tarea, ¿qué ves?',
  },
  'proudest-work': {
    en: 'Of all the things you have made, mended or kept running, which makes you proudest?',
    es: 'De todo lo que has hecho, arreglado o sacado adelante, ¿qué te da más orgullo?',
  },
  'funny-day': {
    en: 'What is the funniest thing that ever happened while you were working?',
    es: '¿Qué es lo más gracioso que te ha pasado trabajando?',
  },
  'taught-skill': {
    en: 'What did {name} teach you to do, and how did the lesson go?',
    es: '¿Qué te enseñó a hacer {name} y cómo fue la lección?',
  },
  mentor: {
    en: 'Who showed you how to do your work well, and what was their way of teaching?',
    es: '¿Quién te enseñó a hacer bien tu trabajo y qué manera tenía de enseñar?',
  },
  'ordinary-day': {
    en: 'Walk through an ordinary working day in your busiest years, from the moment you woke.',
    es: 'Cuenta un día normal de tus años de más trabajo, desde que abrías los ojos.',
  },
  'made-by-hand': {
    en: 'Tell about something that {name} made, grew or repaired.',
    es: 'Habla de algo que {name} haya hecho, cultivado o reparado.',
  },
  tool: {
    en: 'Which tool came to feel like part of your hand, and what could you do with it?',
    es: '¿Qué herramienta llegó a ser como parte de tu mano y qué sabías hacer con ella?',
  },
  'how-it-began': {
    en: 'How did you end up doing the work you have done the longest?',
    es: '¿Cómo llegaste al trabajo al que más años has dedicado?',
  },
  'end-of-day': {
    en: 'What do you remember about {name} at the end of a working day?',
    es: '¿Qué recuerdas de {name} al terminar su jornada?',
  },
  companion: {
    en: 'Who made the long working days shorter, and how?',
    es: '¿Quién te hacía más cortas las jornadas largas, y cómo?',
  },
  'beginner-mistake': {
    en: 'What was your most memorable beginner’s mistake, and how did you put it right?',
    es: '¿Cuál fue tu error de principiante más memorable y cómo lo arreglaste?',
  },
  'go-to-person': {
    en: 'What kind of problem have people always brought to {name}? Tell about one.',
    es: '¿Con qué tipo de problemas ha acudido siempre la gente a {name}? Cuenta un caso.',
  },
  sounds: {
    en: 'Which sound or smell takes you straight back to a place where you worked?',
    es: '¿Qué sonido u olor te devuelve de golpe a un lugar donde trabajaste?',
  },
  'meal-break': {
    en: 'What did you eat in the middle of a working day, and where did you eat it?',
    es: '¿Qué comías a mitad de la jornada y dónde te lo comías?',
  },
  'tagging-along': {
    en: 'Tell about a time you went along to work or on errands with {name}.',
    es: 'Habla de una vez que acompañaste a {name} a trabajar o a hacer sus diligencias.',
  },
  'worst-job': {
    en: 'Which job would you never do again, and how did you get through it?',
    es: '¿Qué trabajo no volverías a hacer nunca y cómo lo aguantaste?',
  },
  'favorite-tale': {
    en: 'What is the best story about work that you heard from {name}?',
    es: '¿Cuál es la mejor anécdota de trabajo que le oíste a {name}?',
  },
  unpaid: {
    en: 'What is the hardest work you have done that nobody paid you for?',
    es: '¿Cuál es el trabajo más duro que has hecho sin cobrar?',
  },
  'unforgettable-person': {
    en: 'Of all the people you served, taught or helped, who has stayed in your mind?',
    es: 'De toda la gente a la que atendiste, enseñaste o ayudaste, ¿a quién no has olvidado?',
  },
  reputation: {
    en: 'What have you heard from people who worked alongside {name}?',
    es: '¿Qué te han dicho de {name} quienes trabajaron a su lado?',
  },
  'new-machine': {
    en: 'Which new machine or invention changed your work, and what was the first week with it like?',
    es: '¿Qué máquina o invento cambió tu trabajo y cómo fue la primera semana?',
  },
  'speaking-up': {
    en: 'Tell about a time you spoke up at work for yourself or for someone else.',
    es: 'Habla de una vez que alzaste la voz en el trabajo, por ti o por otra persona.',
  },
  unnoticed: {
    en: 'What work by {name} deserves more thanks than it ever got?',
    es: '¿Qué labor de {name} merece más agradecimiento del que recibió?',
  },
  trick: {
    en: 'What is a trick of your trade that an outsider would never guess?',
    es: '¿Qué truco de tu oficio no se imaginaría nadie de fuera?',
  },
  gamble: {
    en: 'What was the biggest chance you took to make a living?',
    es: '¿Cuál fue el mayor riesgo que corriste para ganarte la vida?',
  },
  'done-properly': {
    en: 'Which task has to be done just so, according to {name}, and what is the right way?',
    es: '¿Qué tarea solo puede hacerse de una manera, según {name}, y cuál es esa manera?',
  },
  'given-a-chance': {
    en: 'Who gave you a chance before you had proved yourself?',
    es: '¿Quién te dio una oportunidad cuando aún no habías demostrado nada?',
  },
  workspace: {
    en: 'Describe the desk, bench, kitchen or patch of ground that you connect with {name}.',
    es: 'Describe el escritorio, el taller, la cocina o el pedazo de tierra que asocias con {name}.',
  },
  'all-hands': {
    en: 'Tell about a day when everything went wrong and everyone had to pitch in.',
    es: 'Cuenta un día en que todo salió mal y hubo que sacar el trabajo entre todos.',
  },
  thanks: {
    en: 'Which word of thanks or praise for your work have you never forgotten?',
    es: '¿Qué agradecimiento o elogio por tu trabajo no has olvidado nunca?',
  },
  achievement: {
    en: 'When did you see {name} glow with pride over a job well done?',
    es: '¿Cuándo viste a {name} rebosar de orgullo por un trabajo bien hecho?',
  },
  'between-jobs': {
    en: 'How did you manage at a time when work was hard to find?',
    es: '¿Cómo saliste adelante en una época en que escaseaba el trabajo?',
  },
  'saved-for': {
    en: 'What did you save up for the longest, and how did it feel to get there?',
    es: '¿Para qué ahorraste durante más tiempo y qué sentiste al conseguirlo?',
  },
  'money-habits': {
    en: 'Which story best shows the way {name} has dealt with money?',
    es: '¿Qué anécdota muestra mejor la relación de {name} con el dinero?',
  },
  apprentice: {
    en: 'Tell about someone you trained or helped to get started.',
    es: 'Habla de alguien a quien formaste o ayudaste a empezar.',
  },
  'home-and-work': {
    en: 'When did work and home both need you at once, and what did you do?',
    es: '¿Cuándo te necesitaron a la vez en el trabajo y en casa, y qué hiciste?',
  },
  'other-calling': {
    en: 'In another life, what would {name} have been brilliant at? What makes you think so?',
    es: 'En otra vida, ¿en qué oficio habría brillado {name}? ¿Qué te hace pensarlo?',
  },
  'turned-down': {
    en: 'Which offer did you turn down, and where might it have led?',
    es: '¿Qué oferta rechazaste y adónde podría haberte llevado?',
  },
  'vanished-task': {
    en: 'Which part of your work would you have to explain to a young person today?',
    es: '¿Qué parte de tu trabajo tendrías que explicarle hoy a una persona joven?',
  },
  pastime: {
    en: 'Which pastime has {name} taken as seriously as any job?',
    es: '¿Qué afición se ha tomado {name} tan en serio como un trabajo?',
  },
  'good-at-it': {
    en: 'When did you first realize that you were good at what you did?',
    es: '¿Cuándo te diste cuenta de que lo tuyo se te daba bien?',
  },
  'in-charge': {
    en: 'What happened the first time you were left in charge?',
    es: '¿Qué pasó la primera vez que te dejaron a cargo?',
  },
  scheme: {
    en: 'What was the most ambitious project {name} ever dreamed up, and how did it turn out?',
    es: '¿Cuál fue el proyecto más ambicioso que se le ocurrió a {name} y en qué terminó?',
  },
  'last-day': {
    en: 'Tell about the day you left a job for good. What did you do the next morning?',
    es: 'Cuenta el día en que dejaste un trabajo para siempre. ¿Qué hiciste a la mañana siguiente?',
  },
  'your-own-path': {
    en: 'How did {name} shape the work that you chose, or the way you do it?',
    es: '¿Cómo influyó {name} en el trabajo que elegiste o en tu forma de hacerlo?',
  },
  'hardest-test': {
    en: 'Which test, interview or trial run made you most nervous, and how did it go?',
    es: '¿Qué examen, entrevista o prueba te dio más nervios y cómo te fue?',
  },
  'common-cause': {
    en: 'What have you worked on with others for the good of your community?',
    es: '¿En qué has colaborado con otras personas por el bien de tu comunidad?',
  },
};
