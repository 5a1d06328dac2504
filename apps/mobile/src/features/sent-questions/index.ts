export { SentQuestionsScreen } from './sent-questions-screen';
