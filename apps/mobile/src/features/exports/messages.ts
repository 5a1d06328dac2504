import { defineMessages } from '../../i18n';

export const exportMessages = defineMessages('exports', {
  en: {
    title: 'Export',
    introduction: 'This story belongs to your family. Take a copy whenever you like.',
    'format.zip': 'Archive (ZIP)',
    'format.pdf': 'Book (PDF)',
    'description.zip':
      'Every photo, recording, document and word, with a page that opens in any browser, even with no internet.',
    'description.pdf': 'The story in chapters, ready to print and give.',
    unsentChanges:
      "Some changes on this device haven't uploaded yet. An export made now will leave them out.",
    createArchive: 'Create archive',
    makeBook: 'Make a book',
    yourExports: 'Your exports',
    listFailed: "Your earlier exports didn't load.",
    created: 'Made {{time}}',
    makeAnother: 'Make another',
    retention: 'Only you can see these. Each is deleted after {{count}} hours.',
    preparing: 'Preparing… {{percent}}%',
    canLeave: 'You can leave this screen and come back later.',
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
    download: 'Download {{fileName}}',
    openingHint: 'Unzip it, then open index.html.',
    missingFiles_one:
      "{{count}} file couldn't be included. It may still be on a relative's phone. Everything else is there.",
    missingFiles_other:
      "{{count}} files couldn't be included. They may still be on a relative's phone. Everything else is there.",
    unprintableWords:
      'Check before you print: our fonts lack some letters, so the book shows boxes for them, as in {{words}}.',
    'failure.content_purged':
      'Something in this export was deleted forever, so we removed it. Please make a new one.',
    'failure.storage_full':
      'Our storage is full for now. Your story is safe. Please try again later.',
    'failure.too_large':
      'This is too much for one book. Leave out some decades or memories and make several volumes.',
    'failure.internal_error':
      "We couldn't finish this export. Your story is safe. Please try again.",
  },
  es: {
    title: 'Exportar',
    introduction: 'Esta historia es de tu familia. Llévate una copia cuando quieras.',
    'format.zip': 'Copia completa (ZIP)',
    'format.pdf': 'Libro (PDF)',
    'description.zip':
      'Todas las fotos, grabaciones, documentos y textos, con una página que se abre en cualquier navegador, incluso sin internet.',
    'description.pdf': 'La historia en capítulos, lista para imprimir y regalar.',
    unsentChanges:
      'Algunos cambios de este dispositivo aún no se han subido. Si exportas ahora, quedarán fuera.',
    createArchive: 'Crear la copia',
    makeBook: 'Hacer un libro',
    yourExports: 'Tus exportaciones',
    listFailed: 'No se pudieron cargar tus exportaciones anteriores.',
    created: 'Se creó {{time}}',
    makeAnother: 'Crear otra',
    retention: 'Solo tú puedes verlas. Cada una se elimina a las {{count}} horas.',
    preparing: 'Preparando… {{percent}}\u00A0%',
    canLeave: 'Puedes salir de esta pantalla y volver más tarde.',
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
    download: 'Descargar {{fileName}}',
    openingHint: 'Descomprímela y abre index.html.',
    missingFiles_one:
      'No se pudo incluir {{count}} archivo. Quizá siga en el teléfono de un familiar. Todo lo demás está.',
    missingFiles_other:
      'No se pudieron incluir {{count}} archivos. Quizá sigan en el teléfono de un familiar. Todo lo demás está.',
    unprintableWords:
      'Revisa antes de imprimir: a nuestras fuentes les faltan algunas letras y el libro muestra recuadros en su lugar, como en {{words}}.',
    'failure.content_purged':
      'Algo de esta exportación se eliminó para siempre, así que la retiramos. Crea una nueva.',
    'failure.storage_full':
      'Nuestro almacenamiento está lleno por ahora. Tu historia está a salvo. Inténtalo más tarde.',
    'failure.too_large':
      'Es demasiado para un solo libro. Deja fuera algunas décadas o recuerdos y haz varios tomos.',
    'failure.internal_error':
      'No pudimos terminar esta exportación. Tu historia está a salvo. Inténtalo de nuevo.',
  },
});

export const importMessages = defineMessages('archiveImport', {
  en: {
    title: 'Import an archive',
    introduction:
      'Choose a ZIP file that was exported from Family Storytelling. It becomes a new story of yours, and every memory keeps the name of the person who added it.',
    chooseFile: 'Choose a ZIP file',
    uploading: 'Uploading… {{percent}}%',
    stayHere: 'Keep this screen open until the upload finishes.',
    stopTitle: 'Stop the upload?',
    stopMessage: 'If you leave now, nothing is imported and the upload has to start over.',
    stopUpload: 'Stop and leave',
    keepUploading: 'Keep uploading',
    reconnecting: 'The connection dropped. The upload will go on from here when it is back.',
    importing: 'Making the story… {{percent}}%',
    canLeave: 'You can leave this screen. The story will appear in your list.',
    ready: 'The story is ready',
    inviteAgain: 'You are its only member. Invite your family from Members.',
    importAnother: 'Import another',
    openStory: 'Open the story',
    missingFiles_one: '{{count}} file was already missing from this archive.',
    missingFiles_other: '{{count}} files were already missing from this archive.',
    failurePath: 'The problem is in “{{path}}”.',
    'failure.not_an_archive':
      "That file isn't an archive of one story. Choose the ZIP file that you downloaded from Export.",
    'failure.damaged':
      'That archive is damaged or incomplete, so nothing was imported. Download or copy it again.',
    'failure.too_large': 'That archive is too large to import, so nothing was imported.',
    'failure.newer_version':
      'That archive comes from a newer version of Family Storytelling. It can be imported once this server is updated.',
    'failure.storage_full':
      'Our storage is full for now, so nothing was imported. Please try again later.',
    'failure.internal_error': 'Something went wrong, so nothing was imported. Please try again.',
  },
  es: {
    title: 'Importar una copia',
    introduction:
      'Elige un archivo ZIP exportado desde Family Storytelling. Se convertirá en una nueva historia tuya, y cada recuerdo conservará el nombre de quien lo añadió.',
    chooseFile: 'Elegir un archivo ZIP',
    uploading: 'Subiendo… {{percent}}\u00A0%',
    stayHere: 'Mantén esta pantalla abierta hasta que termine de subir.',
    stopTitle: '¿Detener la subida?',
    stopMessage: 'Si sales ahora, no se importará nada y la subida tendrá que empezar de nuevo.',
    stopUpload: 'Detener y salir',
    keepUploading: 'Seguir subiendo',
    reconnecting: 'Se cortó la conexión. La subida seguirá desde aquí cuando vuelva.',
    importing: 'Creando la historia… {{percent}}\u00A0%',
    canLeave: 'Puedes salir de esta pantalla. La historia aparecerá en tu lista.',
    ready: 'La historia está lista',
    inviteAgain: 'Por ahora solo estás tú. Invita a tu familia desde Miembros.',
    importAnother: 'Importar otra',
    openStory: 'Abrir la historia',
    missingFiles_one: 'A esta copia ya le faltaba {{count}} archivo.',
    missingFiles_other: 'A esta copia ya le faltaban {{count}} archivos.',
    failurePath: 'El problema está en «{{path}}».',
    'failure.not_an_archive':
      'Ese archivo no es la copia de una historia. Elige el archivo ZIP que descargaste desde Exportar.',
    'failure.damaged':
      'Esa copia está dañada o incompleta, así que no se importó nada. Descárgala o cópiala de nuevo.',
    'failure.too_large': 'Esa copia es demasiado grande, así que no se importó nada.',
    'failure.newer_version':
      'Esa copia viene de una versión más reciente de Family Storytelling. Se podrá importar cuando se actualice este servidor.',
    'failure.storage_full':
      'Nuestro almacenamiento está lleno por ahora, así que no se importó nada. Inténtalo más tarde.',
    'failure.internal_error': 'Algo salió mal, así que no se importó nada. Inténtalo de nuevo.',
  },
});
