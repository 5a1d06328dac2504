export { AboutScreen } from './about-screen';
export { ChangeEmailScreen } from './change-email-screen';
export { DeleteAccountScreen } from './delete-account/delete-account-screen';
export { DevicesScreen } from './devices-screen';
export { FeedbackScreen } from './feedback-screen';
export { SettingsScreen } from './settings-screen';
