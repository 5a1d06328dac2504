export { EventDetailScreen } from './event-detail-screen';
export { EditEventScreen, NewEventScreen } from './event-editor-screens';
export { getBirthDate, useEventFacts } from './event-text';
