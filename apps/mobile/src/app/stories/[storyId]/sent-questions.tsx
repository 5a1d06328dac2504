import { accountScreens } from '../../../features/account-screens';

export default accountScreens.getScreen('SentQuestionsScreen');
