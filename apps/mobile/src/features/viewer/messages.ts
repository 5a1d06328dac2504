import { defineMessages } from '../../i18n';

export const messages = defineMessages('viewer', {
  en: {
    photoPosition: 'Photo {{number}} of {{count}}',
    pagePosition: 'Page {{number}} of {{count}}',
    previous: 'Previous',
    next: 'Next',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    rotate: 'Rotate',
    details: 'Details and comments',
    fileUnavailable: "This file isn't ready yet. Please try again later.",
  },
  es: {
    photoPosition: 'Foto {{number}} de {{count}}',
    pagePosition: 'Página {{number}} de {{count}}',
    previous: 'Anterior',
    next: 'Siguiente',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    rotate: 'Girar',
    details: 'Detalles y comentarios',
    fileUnavailable: 'Este archivo aún no está listo. Inténtalo más tarde.',
  },
});
