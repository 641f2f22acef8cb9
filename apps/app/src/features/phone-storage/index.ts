// Nothing here draws, so that a page's first script can use it before React has come.
export { invitationLinks } from './invitation-links';
export { kept } from './kept';
export { keepPickedLanguage, pickedLanguage, readPickedLanguage } from './picked-language';
