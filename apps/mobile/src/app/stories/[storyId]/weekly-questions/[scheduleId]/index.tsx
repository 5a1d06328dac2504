export { ScheduleScreen as default } from '../../../../../features/weekly-questions';
