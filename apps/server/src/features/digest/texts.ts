import type { Language } from '@storytelling/domain';
import type { AdditionKind } from './additions';

interface DigestTexts {
  title: string;
  formatSubject: (subjectNames: string) => string;
  formatLine: (name: string | null, amounts: string) => string;
  nouns: Record<AdditionKind, [singular: string, plural: string]>;
  openStory: string;
  footer: string;
  unsubscribe: string;
}

export const textsByLanguage: Record<Language, DigestTexts> = {
  en: {
    title: 'What your family added this week',
    formatSubject: (subjectNames) => `New this week about ${subjectNames}`,
    formatLine: (name, amounts) => `${name ?? 'A family member'} added ${amounts}.`,
    nouns: {
      photo: ['photo', 'photos'],
      voice: ['voice memo', 'voice memos'],
      written: ['written memory', 'written memories'],
      quote: ['quote', 'quotes'],
      document: ['document', 'documents'],
      place: ['place', 'places'],
      answer: ['answer', 'answers'],
      event: ['event', 'events'],
      comment: ['comment', 'comments'],
    },
    openStory: 'Open the story',
    footer:
      'We send this once a week, and only when something is new. You can turn it off in Settings.',
    unsubscribe: 'Unsubscribe',
  },
  es: {
    title: 'Lo que tu familia añadió esta semana',
    formatSubject: (subjectNames) => `Novedades de la semana sobre ${subjectNames}`,
    formatLine: (name, amounts) => `${name ?? 'Un familiar'} añadió ${amounts}.`,
    nouns: {
      photo: ['foto', 'fotos'],
      voice: ['nota de voz', 'notas de voz'],
      written: ['recuerdo escrito', 'recuerdos escritos'],
      quote: ['frase', 'frases'],
      document: ['documento', 'documentos'],
      place: ['lugar', 'lugares'],
      answer: ['respuesta', 'respuestas'],
      event: ['evento', 'eventos'],
      comment: ['comentario', 'comentarios'],
    },
    openStory: 'Abrir la historia',
    footer:
      'Lo enviamos una vez por semana y solo si hay novedades. Puedes desactivarlo en Ajustes.',
    unsubscribe: 'Darme de baja',
  },
};
