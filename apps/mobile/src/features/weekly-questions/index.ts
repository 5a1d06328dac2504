export { EditScheduleScreen, NewScheduleScreen } from './schedule-editor';
export { ScheduleList } from './schedule-list';
export { ScheduleScreen } from './schedule-screen';
export { useSchedules } from './use-schedules';
