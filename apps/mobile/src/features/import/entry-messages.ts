import { defineMessages } from '../../i18n';

/** The words that a story shows before the import screens' code has loaded. */
export const entryMessages = defineMessages('importEntry', {
  en: {
    importPhotos: 'Import photos',
    importPhotosHint: 'Hundreds at once, or a folder',
    importFamilyTree: 'Import a family tree',
    importFamilyTreeHint: 'Milestones from a GEDCOM file',
    dropHere: 'Drop to import into this story',
    progress: 'Importing: {{finishedCount}} of {{totalCount}}',
    review: 'Review import',
    finished: 'Your import has finished.',
    finishedWithFailures_one: '{{count}} file could not be imported.',
    finishedWithFailures_other: '{{count}} files could not be imported.',
    stopped: 'Your import stopped before the end.',
  },
  es: {
    importPhotos: 'Importar fotos',
    importPhotosHint: 'Cientos a la vez o una carpeta',
    importFamilyTree: 'Importar un árbol familiar',
    importFamilyTreeHint: 'Hitos de un archivo GEDCOM',
    dropHere: 'Suelta para importar a esta historia',
    progress: 'Importando: {{finishedCount}} de {{totalCount}}',
    review: 'Revisar',
    finished: 'Tu importación terminó.',
    finishedWithFailures_one: 'No se pudo importar {{count}} archivo.',
    finishedWithFailures_other: 'No se pudieron importar {{count}} archivos.',
    stopped: 'Tu importación se detuvo antes del final.',
  },
});
