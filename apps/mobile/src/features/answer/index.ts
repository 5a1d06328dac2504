export { AnswerScreen } from './answer-screen';
