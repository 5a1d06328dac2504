export { AskAboutPhotoButton, AskRow } from './entry-points';
export { AskScreen } from './ask-screen';
export { LinkList } from './link-list';
export { EmailField, LanguageField, NameField } from './recipient-fields';
