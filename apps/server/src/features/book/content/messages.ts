import type { Age, Language } from '@storytelling/domain';

const en = {
  subtitle: 'A life in stories',
  contributors: 'With memories from',
  otherContributors: 'many others',
  contents: 'Contents',
  undatedChapter: 'Through the years',
  notes: 'More to remember',
  formerMember: 'a family member',
  recording: 'Recording',
  scanHint:
    'Point a phone’s camera at the code to listen. It opens for members of this story only.',
  transcript: 'Transcript',
  automaticTranscript: 'Automatic transcript',
  missingPhoto: 'This photo was not available when the book was made.',
  missingRecording: 'This recording was not available when the book was made.',
  documentKinds: {
    certificate: 'Certificate',
    letter: 'Letter',
    recipe: 'Recipe',
    other: 'Document',
  },
  /** In the order of their sections. */
  themes: {
    childhood: 'Childhood',
    family: 'Family',
    work: 'Work',
    love: 'Love',
    lifeLessons: 'Life lessons',
    places: 'Places',
    stories: 'Stories',
    quotes: 'Sayings',
    documents: 'Keepsakes',
    photos: 'Photographs',
  },
  formatChapterNumber: (number: number) => `Chapter ${number}`,
  formatDecade: (decade: number) => `The ${decade}s`,
  formatAge: ({ years, isApproximate }: Age) => `${isApproximate ? 'About age' : 'Age'} ${years}`,
  formatAuthor: (name: string) => `Added by ${name}`,
  formatNarrator: (name: string) => `Told by ${name}`,
  formatCommenter: (name: string) => `${name} adds`,
  formatMissingPage: (number: number) => `Page ${number} was not available when the book was made.`,
};

export type BookMessages = typeof en;

const es: BookMessages = {
  subtitle: 'Una vida en historias',
  contributors: 'Con recuerdos de',
  otherContributors: 'muchos más',
  contents: 'Índice',
  undatedChapter: 'A lo largo de los años',
  notes: 'Más para recordar',
  formerMember: 'un familiar',
  recording: 'Grabación',
  scanHint:
    'Apunta la cámara del teléfono al código para escuchar. Solo se abre para los miembros de esta historia.',
  transcript: 'Transcripción',
  automaticTranscript: 'Transcripción automática',
  missingPhoto: 'Esta foto no estaba disponible cuando se hizo el libro.',
  missingRecording: 'Esta grabación no estaba disponible cuando se hizo el libro.',
  documentKinds: {
    certificate: 'Certificado',
    letter: 'Carta',
    recipe: 'Receta',
    other: 'Documento',
  },
  themes: {
    childhood: 'Infancia',
    family: 'Familia',
    work: 'Trabajo',
    love: 'Amor',
    lifeLessons: 'Lecciones de vida',
    places: 'Lugares',
    stories: 'Relatos',
    quotes: 'Dichos',
    documents: 'Documentos',
    photos: 'Fotografías',
  },
  formatChapterNumber: (number) => `Capítulo ${number}`,
  formatDecade: (decade) => `La década de ${decade}`,
  formatAge: ({ years, isApproximate }) =>
    `${isApproximate ? 'Cerca de ' : ''}${years} ${years === 1 ? 'año' : 'años'}`,
  formatAuthor: (name) => `Añadido por ${name}`,
  formatNarrator: (name) => `Contado por ${name}`,
  formatCommenter: (name) => `${name} añade`,
  formatMissingPage: (number) =>
    `La página ${number} no estaba disponible cuando se hizo el libro.`,
};

export const bookMessages: Record<Language, BookMessages> = { en, es };
