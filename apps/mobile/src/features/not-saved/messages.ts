import { defineMessages } from '../../i18n';

export const messages = defineMessages('notSaved', {
  en: {
    title: 'Not saved',
    explanation:
      "What you see here didn't reach its story, and exists only on this device. It stays until you save it, discard it or sign out.",
    emptyTitle: 'Nothing is waiting here',
    emptyMessage:
      "If something you add can't be saved to its story, it is kept here so that it isn't lost.",
    banner_one: "{{count}} of your items wasn't saved.",
    banner_other: "{{count}} of your items weren't saved.",
    review: 'Review',
    'reason.forbidden': 'Your role in the story changed before this could be saved.',
    'reason.removed': 'Someone deleted this item before your change could be saved.',
    'reason.invalid': "The story couldn't accept this as it was sent.",
    'reason.fileRejected': "The file couldn't be used. It may be damaged, too large or too long.",
    'reason.storyGone': 'The story was deleted, or you are no longer a member of it.',
    'reason.missingAfterRestore':
      "The story had to be recovered from a backup that didn't include this.",
    saveToStory: 'Save to a story',
    saveAll: 'Save all to a story',
    copyText: 'Copy text',
    download_one: 'Download',
    download_other: 'Download {{count}} files',
    image: 'Image {{number}} of {{count}}',
    discardTitle: 'Discard “{{name}}”?',
    discardMessage: "This is the only copy. It can't be brought back.",
    chooseStory_one: 'It will be added as something new. Which story should it go to?',
    chooseStory_other: 'These {{count}} items will be added as new. Which story should they go to?',
    noStories:
      "You can't add to any story right now. Ask an owner to let you add memories, or start a story of your own.",
    newStory: 'New story',
    saved: 'Saved to the story of {{subjectName}}',
    saveFailed_one: "{{count}} item couldn't be saved, and is still here. {{reason}}",
    saveFailed_other: "{{count}} items couldn't be saved, and are still here. {{reason}}",
    open: 'Open',
  },
  es: {
    title: 'Sin guardar',
    explanation:
      'Lo que ves aquí no llegó a su historia y solo existe en este dispositivo. Se queda hasta que lo guardes, lo descartes o cierres sesión.',
    emptyTitle: 'No hay nada pendiente',
    emptyMessage:
      'Si algo que añades no se puede guardar en su historia, se conserva aquí para que no se pierda.',
    banner_one: 'No se guardó {{count}} de tus elementos.',
    banner_other: 'No se guardaron {{count}} de tus elementos.',
    review: 'Revisar',
    'reason.forbidden': 'Tu rol en la historia cambió antes de que esto se guardara.',
    'reason.removed': 'Alguien eliminó este elemento antes de que se guardara tu cambio.',
    'reason.invalid': 'La historia no pudo aceptarlo tal como se envió.',
    'reason.fileRejected':
      'No se pudo usar el archivo. Puede estar dañado o ser demasiado grande o largo.',
    'reason.storyGone': 'La historia se eliminó o ya no formas parte de ella.',
    'reason.missingAfterRestore':
      'Hubo que recuperar la historia de una copia de seguridad que no incluía esto.',
    saveToStory: 'Guardar en una historia',
    saveAll: 'Guardar todo en una historia',
    copyText: 'Copiar texto',
    download_one: 'Descargar',
    download_other: 'Descargar {{count}} archivos',
    image: 'Imagen {{number}} de {{count}}',
    discardTitle: '¿Descartar «{{name}}»?',
    discardMessage: 'Es la única copia. No se podrá recuperar.',
    chooseStory_one: 'Se añadirá como algo nuevo. ¿En qué historia lo guardamos?',
    chooseStory_other:
      'Estos {{count}} elementos se añadirán como nuevos. ¿En qué historia los guardamos?',
    noStories:
      'Ahora no puedes añadir nada a ninguna historia. Pide a su titular que te deje añadir recuerdos o empieza una historia propia.',
    newStory: 'Nueva historia',
    saved: 'Se guardó en la historia de {{subjectName}}',
    saveFailed_one: 'No se pudo guardar {{count}} elemento, que sigue aquí. {{reason}}',
    saveFailed_other: 'No se pudieron guardar {{count}} elementos, que siguen aquí. {{reason}}',
    open: 'Abrir',
  },
});
