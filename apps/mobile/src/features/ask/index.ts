export { AskAboutPhotoButton, AskRow } from './entry-points';
export { AskScreen } from './ask-screen';
export { LinkList } from './link-list';
export { messages as askMessages } from './messages';
export { EmailField, LanguageField, NameField } from './recipient-fields';
export { useLinks } from './use-links';
