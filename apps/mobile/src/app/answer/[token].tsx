export { AnswerScreen as default } from '../../features/answer';
