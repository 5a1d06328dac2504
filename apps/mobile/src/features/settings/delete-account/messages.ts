import { defineMessages } from '../../../i18n';

export const messages = defineMessages('deleteAccount', {
  en: {
    title: 'Delete account',
    introduction:
      "Your name and e-mail address are erased at once, and you are signed out everywhere. This can't be undone.",
    subscription:
      "Deleting your account doesn't cancel a subscription. Cancel it in the store where you bought it.",
    ownedStory: 'You own this story. What should happen to it?',
    transfer: 'Pass it on to {{name}}',
    deleteStory: 'Delete the story',
    deleteStoryHint: 'Everything in it is erased, for all members.',
    noOtherMembers: 'To pass it on instead, invite someone to it first.',
    exportStory: 'Export a copy first',
    exportStoryLabel: 'Export a copy first: {{subjectName}}',
    choiceRequired: 'Choose what happens to the story of {{subjectName}}.',
    contributions: 'What you added',
    contributionsQuestion:
      'What should happen to your memories in the stories that go on, including any that you have left?',
    keep: 'Leave them for the family',
    keepHint: 'They stay, under “Former member” instead of your name.',
    erase: 'Delete them',
    eraseHint: 'Your memories, events, albums and comments are erased for everyone.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account forever?',
    confirmMessage: 'These are erased at once, and nobody can bring them back:',
    'erased.account': 'Your account, {{email}}',
    'erased.story': 'The story of {{subjectName}}, with {{memoryCount}}',
    'erased.contributions': 'Everything you added to any story',
    confirm: 'Delete forever',
    deleted: 'Your account was deleted',
  },
  es: {
    title: 'Eliminar cuenta',
    introduction:
      'Tu nombre y tu correo se borran de inmediato y se cierran todas tus sesiones. No se puede deshacer.',
    subscription:
      'Eliminar tu cuenta no cancela una suscripción. Cancélala en la tienda donde la compraste.',
    ownedStory: 'Eres titular de esta historia. ¿Qué hacemos con ella?',
    transfer: 'Dejársela a {{name}}',
    deleteStory: 'Eliminar la historia',
    deleteStoryHint: 'Se borra todo lo que contiene, para todos los miembros.',
    noOtherMembers: 'Para dejársela a alguien, primero envíale una invitación.',
    exportStory: 'Exportar antes una copia',
    exportStoryLabel: 'Exportar antes una copia: {{subjectName}}',
    choiceRequired: 'Elige qué hacer con la historia de {{subjectName}}.',
    contributions: 'Lo que añadiste',
    contributionsQuestion:
      '¿Qué hacemos con tus recuerdos en las historias que continúan, incluidas aquellas de las que saliste?',
    keep: 'Dejarlos para la familia',
    keepHint: 'Se quedan, con «Antiguo miembro» en lugar de tu nombre.',
    erase: 'Eliminarlos',
    eraseHint: 'Tus recuerdos, eventos, álbumes y comentarios se borran para todos.',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta para siempre?',
    confirmMessage: 'Esto se borra de inmediato y nadie podrá recuperarlo:',
    'erased.account': 'Tu cuenta, {{email}}',
    'erased.story': 'La historia de {{subjectName}}, con {{memoryCount}}',
    'erased.contributions': 'Todo lo que añadiste a cualquier historia',
    confirm: 'Eliminar para siempre',
    deleted: 'Se eliminó tu cuenta',
  },
});
