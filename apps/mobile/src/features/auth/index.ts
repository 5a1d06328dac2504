export { isCompleteCode } from './code-step';
export { messages as authMessages } from './messages';
export { SignInScreen } from './sign-in-screen';
