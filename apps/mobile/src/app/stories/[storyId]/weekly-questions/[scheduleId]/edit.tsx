export { EditScheduleScreen as default } from '../../../../../features/weekly-questions';
