import type { ThemeTemplates } from '../prompt';

export const CHILDHOOD_TEMPLATES: ThemeTemplates = {
  'kitchen-smell': {
    en: 'What did the kitchen smell like when you were little?',
    es: '¿A qué olía la cocina de tu infancia?',
  },
  'first-friend': {
    en: 'Who was your first friend, and how did you meet?',
    es: '¿Con quién hiciste tu primera amistad y cómo empezó?',
  },
  trouble: {
    en: 'What did you get into trouble for as a child?',
    es: '¿Por qué travesuras te regañaban?',
  },
  'retold-story': {
    en: 'Which childhood story have you heard {name} tell more than once?',
    es: '¿Qué historia de su infancia le has oído contar a {name} más de una vez?',
  },
  'way-to-school': {
    en: 'How did you get to school, and who went with you?',
    es: '¿Cómo ibas a la escuela y quién te acompañaba?',
  },
  'earliest-memory': {
    en: 'What is the very first thing you can remember?',
    es: '¿Cuál es el recuerdo más antiguo que tienes?',
  },
  'earliest-photo': {
    en: 'Describe the earliest photo of {name} that you have seen. What do you notice in it?',
    es: 'Describe la foto más antigua que hayas visto de {name}. ¿Qué te llama la atención?',
  },
  'outdoor-game': {
    en: 'Which game did you play until it got dark, and what were the rules?',
    es: '¿A qué jugabas hasta que se hacía de noche y cuáles eran las reglas?',
  },
  'favorite-toy': {
    en: 'What was your most treasured toy, and what became of it?',
    es: '¿Cuál fue tu juguete más querido y qué fue de él?',
  },
  'day-of-birth': {
    en: 'What have you been told about the day {name} was born?',
    es: '¿Qué te han contado del día en que nació {name}?',
  },
  'spare-coin': {
    en: 'When you had a coin to spend as a child, where did you take it?',
    es: 'Cuando en tu infancia te caía una moneda, ¿adónde corrías a gastarla?',
  },
  teacher: {
    en: 'Which teacher can you still picture, and why that one?',
    es: '¿A qué maestra o maestro parece que todavía estás viendo, y por qué?',
  },
  'given-name': {
    en: 'What do you know about how {name} got that name?',
    es: '¿Qué sabes de por qué a {name} le pusieron ese nombre?',
  },
  'night-sounds': {
    en: 'Where did you sleep as a child, and what could you hear from there at night?',
    es: '¿Dónde dormías en tu infancia y qué se oía desde allí por la noche?',
  },
  nickname: {
    en: 'What did people call you when you were small, and who started it?',
    es: '¿Cómo te llamaban en tus primeros años y a quién se le ocurrió?',
  },
  mischief: {
    en: 'What mischief is {name} said to have got up to as a child?',
    es: '¿Qué travesuras dicen que hacía {name} en su infancia?',
  },
  'free-day': {
    en: 'Think of a childhood day with nothing you had to do. How did you fill it?',
    es: 'Piensa en un día de tu niñez sin ninguna obligación. ¿En qué se te iban las horas?',
  },
  chore: {
    en: 'Which chore was yours growing up, and how did you try to get out of it?',
    es: '¿Qué tarea te tocaba en casa y cómo intentabas librarte de ella?',
  },
  'passed-on-game': {
    en: 'Which game, rhyme or riddle did {name} pass on to you from long ago?',
    es: '¿Qué juego, rima o adivinanza de sus tiempos te enseñó {name}?',
  },
  'sick-day': {
    en: 'Who looked after you when you were ill as a child, and what was their cure?',
    es: '¿Quién te cuidaba cuando te enfermabas en tu infancia y cuál era su remedio?',
  },
  animal: {
    en: 'Tell about an animal you knew well as a child.',
    es: 'Habla de un animal que fue parte de tu niñez.',
  },
  'described-by-elders': {
    en: 'What was {name} like as a child, according to those who were there?',
    es: '¿Cómo era {name} en su niñez, según quienes estuvieron allí?',
  },
  fear: {
    en: 'What frightened you when you were small, and what made it better?',
    es: '¿Qué te daba miedo en tus primeros años y qué te calmaba?',
  },
  outfit: {
    en: 'Describe something you wore as a child that you loved or could not stand.',
    es: 'Describe una prenda de tu infancia que te encantaba o que no soportabas.',
  },
  'went-without': {
    en: 'What did {name} grow up without, and how did that show later in life?',
    es: '¿Qué le faltó a {name} en su infancia y cómo se le notó después?',
  },
  'dreaded-food': {
    en: 'Which food did you dread as a child, and what happened when it was served?',
    es: '¿Qué comida no podías ni ver en tu niñez y qué pasaba cuando la servían?',
  },
  'mistaken-belief': {
    en: 'What did you firmly believe as a child that turned out to be quite wrong?',
    es: '¿Qué creías con toda seguridad en tu infancia que resultó no ser cierto?',
  },
  'childhood-object': {
    en: 'Which object survives from {name}’s childhood, and what is its story?',
    es: '¿Qué objeto se conserva de la infancia de {name} y cuál es su historia?',
  },
  storyteller: {
    en: 'Who told you stories when you were little, and which one did you ask for again?',
    es: '¿Quién te contaba cuentos y cuál pedías una y otra vez?',
  },
  homemade: {
    en: 'What did you build or make as a child from whatever was lying around?',
    es: '¿Qué fabricabas en tu niñez con lo que encontrabas por ahí?',
  },
  'school-days': {
    en: 'What has {name} told you about lessons and classmates?',
    es: '¿Qué te ha contado {name} de sus clases y sus compañeros?',
  },
  'first-show': {
    en: 'What was the first film, show or match you were taken to see, and how was the outing?',
    es: '¿Cuál fue la primera película, función o partido que te llevaron a ver y cómo fue la salida?',
  },
  'hiding-spot': {
    en: 'Where did you go as a child when you did not want to be found?',
    es: '¿Dónde te escondías cuando no querías que nadie te encontrara?',
  },
  'childlike-joy': {
    en: 'When have you seen {name} as delighted as a child?',
    es: '¿Cuándo has visto a {name} disfrutar como si tuviera seis años?',
  },
  'many-tries': {
    en: 'Tell about learning to swim, ride or climb. Who was there to catch you?',
    es: 'Cuenta cómo aprendiste a nadar, a pedalear o a trepar. ¿Quién estaba ahí para sostenerte?',
  },
  'grown-up-plan': {
    en: 'What did you want to be when you grew up, and where did the idea come from?',
    es: '¿Qué querías ser cuando crecieras y de dónde salió la idea?',
  },
  'early-talent': {
    en: 'Which of {name}’s talents showed early, and who noticed it?',
    es: '¿Qué talento mostró {name} desde muy temprano y quién se dio cuenta?',
  },
  neighbor: {
    en: 'Which grown-up living nearby fascinated you as a child, and why?',
    es: '¿Qué persona mayor del vecindario te fascinaba en tu infancia, y por qué?',
  },
  storm: {
    en: 'Tell about a storm, a snowfall or a hot spell that you remember from childhood.',
    es: 'Habla de una tormenta, una nevada o una ola de calor que recuerdes de tu niñez.',
  },
  'early-duty': {
    en: 'What responsibility did {name} carry at a young age?',
    es: '¿Qué responsabilidad le tocó asumir a {name} siendo muy joven?',
  },
  'longed-for': {
    en: 'What did you long for as a child, and how did the waiting end?',
    es: '¿Qué deseabas con todas tus fuerzas en tu infancia y cómo terminó la espera?',
  },
  'first-news': {
    en: 'What is the first big piece of news you remember the adults talking about?',
    es: '¿Cuál es la primera gran noticia que recuerdas haber oído comentar a los mayores?',
  },
  'childhood-hero': {
    en: 'Who did {name} look up to while growing up, and what have you heard about that person?',
    es: '¿A quién admiraba {name} en su niñez y qué has oído de esa persona?',
  },
  'song-by-heart': {
    en: 'Which song from your childhood do you still know by heart? Sing or write a little of it.',
    es: '¿Qué canción de tu infancia te sabes todavía de memoria? Canta o escribe un pedacito.',
  },
  'first-errand': {
    en: 'What happened the first time you were sent somewhere on your own?',
    es: '¿Qué pasó la primera vez que te mandaron a algún sitio sin compañía?',
  },
  'teenage-years': {
    en: 'What do you know about {name} at fifteen?',
    es: '¿Qué sabes de cómo era {name} a los quince años?',
  },
  'proud-moment': {
    en: 'What did you do as a child that you could not wait to show someone?',
    es: '¿Qué lograste en tu niñez que corriste a enseñarle a alguien?',
  },
  'teenage-fashion': {
    en: 'What did you wear, say or listen to as a teenager that baffled the adults?',
    es: '¿Qué te ponías, decías o escuchabas en la adolescencia que los mayores no entendían?',
  },
  'one-afternoon': {
    en: 'If you could spend one afternoon with {name} as a ten-year-old, what would you two do?',
    es: 'Si pudieras pasar una tarde con {name} cuando tenía diez años, ¿qué plan le propondrías?',
  },
  'end-of-childhood': {
    en: 'When did you first feel that you were no longer a child?',
    es: '¿Cuándo sentiste por primera vez que la niñez había quedado atrás?',
  },
};
