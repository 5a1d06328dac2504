import { defineMessages } from '../../i18n';

export const messages = defineMessages('sync', {
  en: {
    offline: "You're offline. What you add is kept on this device and will upload later.",
    offlineShort: 'Offline. Your work is safe.',
    offlineViewer: "You're offline. You can still see what is already on this device.",
    offlineViewerShort: "You're offline.",
    sessionExpired: 'Sign in again to keep sharing. Everything on this device is safe.',
    sessionExpiredShort: 'Signed out.',
    signIn: 'Sign in',
    held_one: '{{count}} item is kept on this device and will upload when you subscribe.',
    held_other: '{{count}} items are kept on this device and will upload when you subscribe.',
    heldShort: '{{count}} not uploaded.',
    seePlans: 'See plans',
    'storage.deviceFull':
      "This device is out of space, so new memories can't arrive. Please free some up.",
    'storage.serverFull':
      'Our storage is full for now. Your files are kept on this device and will upload later.',
    'storage.storyFull':
      'A story has no room for more files. Yours are kept on this device until it does.',
    'state.local': 'Pending',
    'state.uploading': 'Uploading',
    'state.synced': 'Synced',
    'state.failed': 'Upload failed. Tap to retry',
    allSynced: 'Everything is uploaded',
    'rejection.invalid': "That change couldn't be saved",
    'rejection.fileRejected': "A file couldn't be saved to the story",
    'rejection.missingAfterRestore': 'Some of your items need to be saved again',
    review: 'Review',
  },
  es: {
    offline: 'No tienes conexión. Lo que añadas se guarda en este dispositivo y se subirá después.',
    offlineShort: 'Sin conexión. Todo se guarda.',
    offlineViewer: 'No tienes conexión. Puedes seguir viendo lo que ya está en este dispositivo.',
    offlineViewerShort: 'Sin conexión.',
    sessionExpired:
      'Vuelve a iniciar sesión para seguir compartiendo. Todo lo de este dispositivo está a salvo.',
    sessionExpiredShort: 'Sesión cerrada.',
    signIn: 'Iniciar sesión',
    held_one:
      '{{count}} elemento está guardado en este dispositivo y se subirá cuando te suscribas.',
    held_other:
      '{{count}} elementos están guardados en este dispositivo y se subirán cuando te suscribas.',
    heldShort: '{{count}} sin subir.',
    seePlans: 'Ver planes',
    'storage.deviceFull':
      'No queda espacio en este dispositivo y no pueden llegar recuerdos nuevos. Libera un poco.',
    'storage.serverFull':
      'Nuestro almacenamiento está lleno por ahora. Tus archivos se guardan en este dispositivo y se subirán después.',
    'storage.storyFull':
      'En una historia no caben más archivos. Los tuyos se guardan en este dispositivo hasta que haya espacio.',
    'state.local': 'Pendiente',
    'state.uploading': 'Subiendo',
    'state.synced': 'Sincronizado',
    'state.failed': 'No se subió. Toca para reintentar',
    allSynced: 'Ya se subió todo',
    'rejection.invalid': 'No se pudo guardar ese cambio',
    'rejection.fileRejected': 'No se pudo guardar un archivo en la historia',
    'rejection.missingAfterRestore': 'Hay que volver a guardar algunos de tus elementos',
    review: 'Revisar',
  },
});
