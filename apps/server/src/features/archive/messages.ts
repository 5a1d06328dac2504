import type { Language } from '@storytelling/domain';

const pluralize = (language: Language, singular: string, plural: string) => (count: number) =>
  `${count.toLocaleString(language)} ${count === 1 ? singular : plural}`;

const en = {
  undated: 'Undated',
  albums: 'Albums',
  photos: 'Photos',
  documents: 'Documents',
  recordings: 'Recordings',
  cover: 'Cover',
  original: 'original',
  transcript: 'Transcript',
  automaticTranscript: 'Automatic transcript',
  unknownAuthor: 'A family member',
  empty: 'This story has no memories yet.',
  emptyAlbum: 'This album has no photos.',
  types: {
    photo: 'Photo',
    voice: 'Recording',
    written: 'Story',
    quote: 'Quote',
    document: 'Document',
    place: 'Place',
  },
  missingFiles: 'Missing files',
  missingExplanation: 'These files could not be included. Everything else is here.',
  missingReasons: {
    not_uploaded: 'This file had not arrived from the device that it was added on.',
    not_converted: 'This file was still being prepared. A new archive should include it.',
    unreadable: 'This file could not be read.',
    not_found: 'This file could not be found on the server.',
  },
  relatedPhoto: 'See the photo that this is about',
  originalRecording: 'Open the original recording',
  formatPage: (pageNumber: number | string) => `page ${pageNumber}`,
  formatBirth: (date: string) => `Born ${date}`,
  formatAge: (years: number) => `Age ${years}`,
  formatApproximateAge: (years: number) => `About ${years}`,
  formatAuthor: (name: string) => `Added by ${name}`,
  formatNarrator: (name: string) => `Told by ${name}`,
  formatEventCount: pluralize('en', 'event', 'events'),
  formatMemoryCount: pluralize('en', 'memory', 'memories'),
  formatPhotoCount: pluralize('en', 'photo', 'photos'),
  formatFooter: (date: string) =>
    `Saved from Family Storytelling on ${date}. Keep this page together with the folders beside it. To go on with the story, import the ZIP file in the app.`,
};

export type ArchiveMessages = typeof en;

export const MESSAGES: Record<Language, ArchiveMessages> = {
  en,
  es: {
    undated: 'Sin fecha',
    albums: 'Álbumes',
    photos: 'Fotos',
    documents: 'Documentos',
    recordings: 'Grabaciones',
    cover: 'Portada',
    original: 'original',
    transcript: 'Transcripción',
    automaticTranscript: 'Transcripción automática',
    unknownAuthor: 'Un familiar',
    empty: 'Esta historia aún no tiene recuerdos.',
    emptyAlbum: 'Este álbum no tiene fotos.',
    types: {
      photo: 'Foto',
      voice: 'Grabación',
      written: 'Relato',
      quote: 'Frase',
      document: 'Documento',
      place: 'Lugar',
    },
    missingFiles: 'Archivos que faltan',
    missingExplanation: 'No se pudieron incluir estos archivos. Todo lo demás está aquí.',
    missingReasons: {
      not_uploaded: 'Este archivo no había llegado desde el dispositivo en el que se añadió.',
      not_converted: 'Este archivo aún se estaba preparando. Una nueva copia debería incluirlo.',
      unreadable: 'No se pudo leer este archivo.',
      not_found: 'No se encontró este archivo en el servidor.',
    },
    relatedPhoto: 'Ver la foto de la que habla',
    originalRecording: 'Abrir la grabación original',
    formatPage: (pageNumber) => `página ${pageNumber}`,
    formatBirth: (date) => `Nacimiento: ${date}`,
    formatAge: pluralize('es', 'año', 'años'),
    formatApproximateAge: (years) => (years === 1 ? 'Cerca de 1 año' : `Unos ${years} años`),
    formatAuthor: (name) => `Añadido por ${name}`,
    formatNarrator: (name) => `Contado por ${name}`,
    formatEventCount: pluralize('es', 'evento', 'eventos'),
    formatMemoryCount: pluralize('es', 'recuerdo', 'recuerdos'),
    formatPhotoCount: pluralize('es', 'foto', 'fotos'),
    formatFooter: (date) =>
      `Guardado desde Family Storytelling el ${date}. Conserva esta página junto con las carpetas que la acompañan. Para continuar la historia, importa el archivo ZIP en la aplicación.`,
  },
};
