import { defineMessages } from '../../i18n';

export const messages = defineMessages('drafts', {
  en: {
    recording: "You have a recording that isn't saved yet",
    draft: 'Unfinished: {{kind}}',
    story: 'Story',
    other: 'Draft',
    continueHint: 'Tap to continue',
    moreDrafts_one: 'And {{count}} more draft',
    moreDrafts_other: 'And {{count}} more drafts',
    listTitle: 'Unfinished drafts',
    showContents: 'Show this draft',
    storyGone:
      'The story this was meant for is no longer available to you. You can keep a copy of what you made.',
    downloadFile: 'Download file {{number}}',
    fileName: 'Draft {{number}}',
    discardTitle: 'Discard this draft?',
    discardMessage: "It is only on this device, and can't be brought back.",
  },
  es: {
    recording: 'Tienes una grabación sin guardar',
    draft: 'Sin terminar: {{kind}}',
    story: 'Historia',
    other: 'Borrador',
    continueHint: 'Toca para continuar',
    moreDrafts_one: 'Y {{count}} borrador más',
    moreDrafts_other: 'Y {{count}} borradores más',
    listTitle: 'Borradores sin terminar',
    showContents: 'Ver este borrador',
    storyGone:
      'Ya no tienes acceso a la historia para la que era. Puedes quedarte con una copia de lo que hiciste.',
    downloadFile: 'Descargar el archivo {{number}}',
    fileName: 'Borrador {{number}}',
    discardTitle: '¿Descartar este borrador?',
    discardMessage: 'Solo está en este dispositivo y no se podrá recuperar.',
  },
});
