import type { ThemeTemplates } from '../prompt';

export const LOVE_TEMPLATES: ThemeTemplates = {
  'first-meeting': {
    en: 'Think of someone you have loved dearly. How did you first meet?',
    es: 'Piensa en alguien a quien hayas querido mucho. ¿Cómo fue el primer encuentro?',
  },
  'without-words': {
    en: 'How has {name} shown you love without saying a word?',
    es: '¿Cómo te ha demostrado cariño {name} sin decir una palabra?',
  },
  song: {
    en: 'Which song brings one particular person back to you, and where does it take you?',
    es: '¿Qué canción te trae a la memoria a una persona en particular y adónde te lleva?',
  },
  'oldest-friendship': {
    en: 'What is your longest friendship, and what has kept it going?',
    es: '¿Cuál ha sido tu amistad más larga y qué la ha mantenido viva?',
  },
  'great-love': {
    en: 'What do you know about how {name} met someone who changed everything?',
    es: '¿Qué sabes de cómo conoció {name} a alguien que le cambió la vida?',
  },
  'first-crush': {
    en: 'Who first made your heart beat faster, and what did you do about it?',
    es: '¿Quién te aceleró el corazón por primera vez y qué hiciste al respecto?',
  },
  'small-gift': {
    en: 'Which gift cost very little and meant a great deal to you?',
    es: '¿Qué regalo costó muy poco y significó muchísimo para ti?',
  },
  'gift-from': {
    en: 'Tell about something {name} gave you that you still have.',
    es: 'Habla de algo que te dio {name} y que todavía conservas.',
  },
  dancing: {
    en: 'Tell about a night of dancing or music that you did not want to end.',
    es: 'Habla de una noche de baile o de música que no querías que terminara.',
  },
  courtship: {
    en: 'How did people let someone know they liked them when you were young?',
    es: 'En tu juventud, ¿cómo se le hacía saber a alguien que te gustaba?',
  },
  'lighting-up': {
    en: 'Who or what have you seen light up {name}’s face?',
    es: '¿Con quién o con qué has visto que se le ilumine la cara a {name}?',
  },
  'outing-gone-wrong': {
    en: 'Tell about a time you tried to impress someone and it did not go to plan.',
    es: 'Cuenta una vez que quisiste impresionar a alguien y no salió como pensabas.',
  },
  letter: {
    en: 'Which letter or message have you read over and over?',
    es: '¿Qué carta o mensaje has leído una y otra vez?',
  },
  comfort: {
    en: 'Tell about a time {name} comforted you.',
    es: 'Habla de una vez que {name} te consoló.',
  },
  'moment-of-knowing': {
    en: 'When did you know that someone was going to be in your life for good?',
    es: '¿En qué momento supiste que alguien iba a quedarse en tu vida?',
  },
  promise: {
    en: 'What is the most important promise you have made to someone, and where were you?',
    es: '¿Cuál es la promesa más importante que le has hecho a alguien y dónde estabas?',
  },
  greeting: {
    en: 'Describe being greeted by {name} after some time away.',
    es: 'Describe un recibimiento de {name} después de un tiempo sin verte.',
  },
  wedding: {
    en: 'Which wedding, your own or someone else’s, do you remember best, and what stands out?',
    es: '¿Qué boda, propia o ajena, recuerdas mejor y qué detalle se te quedó grabado?',
  },
  'daily-ritual': {
    en: 'Which small daily ritual have you shared with someone you love?',
    es: '¿Qué pequeño ritual de cada día has compartido con alguien a quien quieres?',
  },
  'best-friend': {
    en: 'Think of a close friend of {name}. What were the two of them like together?',
    es: 'Piensa en una gran amistad de {name}. ¿Qué pasaba cuando se juntaban?',
  },
  'meeting-the-family': {
    en: 'What happened when you brought someone special to meet your family?',
    es: '¿Qué pasó cuando le presentaste a tu familia a alguien especial?',
  },
  'making-up': {
    en: 'Tell about a quarrel with someone dear, and how you found your way back.',
    es: 'Habla de una pelea con un ser querido y de cómo llegó la reconciliación.',
  },
  'pet-name': {
    en: 'What pet name did {name} give you, and where did it come from?',
    es: '¿Qué apodo cariñoso te puso {name} y de dónde salió?',
  },
  distance: {
    en: 'How did you stay close to someone you loved while you were far apart?',
    es: '¿Cómo mantuviste el cariño con alguien a pesar de la distancia?',
  },
  surprise: {
    en: 'What is the best surprise you ever arranged for someone?',
    es: '¿Cuál es la mejor sorpresa que le has preparado a alguien?',
  },
  'tender-moment': {
    en: 'Which tender moment did you glimpse between {name} and someone dear?',
    es: '¿Qué gesto de ternura de {name} hacia un ser querido alcanzaste a ver?',
  },
  'showed-up': {
    en: 'Who turned up for you when you needed it most, and what did they do?',
    es: '¿Quién estuvo a tu lado cuando más lo necesitabas y qué hizo?',
  },
  'took-your-side': {
    en: 'When did {name} take your side?',
    es: '¿Cuándo se puso {name} de tu parte?',
  },
  'endearing-habit': {
    en: 'Which maddening habit of someone you love did you grow fond of?',
    es: '¿A qué manía de un ser querido acabaste tomándole cariño?',
  },
  'animal-companion': {
    en: 'Which animal won your heart in your adult life, and how did it come to you?',
    es: '¿Qué animal te robó el corazón en tu vida adulta y cómo llegó a ti?',
  },
  'soft-spot': {
    en: 'Which animal, plant or old possession has {name} fussed over the most?',
    es: '¿A qué animal, planta u objeto viejo le ha dedicado más mimos {name}?',
  },
  'unlikely-friend': {
    en: 'Who did you dislike at first and come to love? What changed?',
    es: '¿Quién te cayó mal al principio y acabó ganándose tu cariño? ¿Qué cambió?',
  },
  'mended-heart': {
    en: 'What helped you mend after a broken heart?',
    es: '¿Qué te ayudó a reponerte cuando te rompieron el corazón?',
  },
  'advice-on-love': {
    en: 'What has {name} had to say about the people you fell for or made friends with?',
    es: '¿Qué ha opinado {name} de tus amores o de tus amistades?',
  },
  'kindest-words': {
    en: 'What is the loveliest thing anyone has ever said to you?',
    es: '¿Qué es lo más bonito que te han dicho en la vida?',
  },
  'great-lengths': {
    en: 'When did {name} go to great lengths for another person?',
    es: '¿Cuál es el mayor esfuerzo que le has visto hacer a {name} por otra persona?',
  },
  'model-couple': {
    en: 'Whose way of loving each other did you admire, and what did you notice about them?',
    es: '¿De quiénes admirabas la manera de quererse y en qué detalles te fijabas?',
  },
  'missed-person': {
    en: 'Who do you miss, and what would you tell them about today?',
    es: '¿A quién extrañas y qué le contarías del día de hoy?',
  },
  'proud-of-you': {
    en: 'How did you find out that {name} was proud of you?',
    es: '¿Cómo supiste que {name} sentía orgullo por ti?',
  },
  'circle-of-friends': {
    en: 'Describe a group of friends you belonged to. What part did each of you play?',
    es: 'Describe un grupo de amigos del que formaste parte. ¿Qué papel tenía cada quien?',
  },
  'closer-through-hardship': {
    en: 'Which difficult time brought you closer to someone?',
    es: '¿Qué momento difícil te unió más a alguien?',
  },
  'lifelong-passion': {
    en: 'Which singer, team, book or film won {name}’s devotion, and how could you tell?',
    es: '¿Qué cantante, equipo, libro o película conquistó a {name} y en qué se le notaba?',
  },
  'lost-touch': {
    en: 'Which friend did you lose touch with, and what was your best day together?',
    es: '¿Con qué amistad perdiste el contacto y cuál es el mejor día que recuerdas a su lado?',
  },
  'child-in-your-life': {
    en: 'Tell about a moment when your love for a child took you by surprise.',
    es: 'Habla de un momento en que te sorprendió cuánto querías a una niña o a un niño.',
  },
  'thank-you': {
    en: 'What would you most like to thank {name} for?',
    es: '¿Qué es lo que más te gustaría agradecerle a {name}?',
  },
  goodbye: {
    en: 'Which goodbye at a door, a station or a roadside has stayed with you?',
    es: '¿Qué despedida en una puerta, una estación o un camino se te quedó grabada?',
  },
  'living-together': {
    en: 'What surprised you when you first shared a home with someone you had chosen?',
    es: '¿Qué te sorprendió la primera vez que decidiste compartir casa con alguien?',
  },
  'remembered-detail': {
    en: 'Which small thing about you did {name} remember when nobody else did?',
    es: '¿Qué pequeño detalle tuyo recordó {name} cuando nadie más lo hizo?',
  },
  'own-company': {
    en: 'When did you learn to enjoy your own company, and what do you like to do with it?',
    es: '¿Cuándo aprendiste a disfrutar de tu propia compañía y qué te gusta hacer en esos ratos?',
  },
  'at-twenty': {
    en: 'What do you know about love that you did not know at twenty, and who taught you?',
    es: '¿Qué sabes del amor que no sabías a los veinte años y quién te lo enseñó?',
  },
};
