import { defineMessages } from '../../i18n';

export const messages = defineMessages('timeline', {
  en: {
    emptyTitle: 'Every life has its milestones',
    emptyMessage: 'A birth, a wedding, a move. Start with one that mattered to {{name}}.',
    emptyViewerMessage: 'When the family adds the milestones of {{name}}, they will appear here.',
    addFirstMilestone: 'Add the first milestone',
    addBirth: 'Add the birth ({{date}})',
    undated: 'Undated',
    showMore_one: 'Show {{count}} more',
    showMore_other: 'Show {{count}} more',
    moreMemories_one: '{{count}} more memory',
    moreMemories_other: '{{count}} more memories',
  },
  es: {
    emptyTitle: 'Cada vida tiene sus grandes momentos',
    emptyMessage: 'Un nacimiento, una boda, una mudanza. Empieza por uno importante para {{name}}.',
    emptyViewerMessage:
      'Cuando la familia añada los grandes momentos de {{name}}, aparecerán aquí.',
    addFirstMilestone: 'Añadir el primer momento',
    addBirth: 'Añadir el nacimiento ({{date}})',
    undated: 'Sin fecha',
    showMore_one: 'Ver {{count}} más',
    showMore_other: 'Ver {{count}} más',
    moreMemories_one: '{{count}} recuerdo más',
    moreMemories_other: '{{count}} recuerdos más',
  },
});
