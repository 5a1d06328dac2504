export { EventDetailScreen } from './event-detail-screen';
export { EditEventScreen, NewEventScreen } from './event-editor-screens';
export { capitalizeText, getBirthDate, useEventFacts } from './event-text';
