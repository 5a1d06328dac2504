import { defineMessages } from '../../i18n';

export const messages = defineMessages('comments', {
  en: {
    title: 'Comments',
    newLabel: 'Add a comment',
    newHint: 'Say who was there, or how you remember it.',
    post: 'Post comment',
    editLabel: 'Your comment',
    required: 'Write your comment first.',
    menu: 'Options for the comment by {{name}}',
    deleteTitle: 'Delete the comment by {{name}}?',
    deleteMessage: 'It will be removed for everyone in this story.',
    deleted: 'Comment deleted',
  },
  es: {
    title: 'Comentarios',
    newLabel: 'Añade un comentario',
    newHint: 'Cuenta quién estaba o cómo lo recuerdas tú.',
    post: 'Publicar comentario',
    editLabel: 'Tu comentario',
    required: 'Escribe primero tu comentario.',
    menu: 'Opciones del comentario de {{name}}',
    deleteTitle: '¿Eliminar el comentario de {{name}}?',
    deleteMessage: 'Se eliminará para todos los miembros de esta historia.',
    deleted: 'Comentario eliminado',
  },
});
