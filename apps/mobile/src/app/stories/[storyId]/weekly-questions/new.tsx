export { NewScheduleScreen as default } from '../../../../features/weekly-questions';
