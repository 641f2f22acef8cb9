export { AgreementEditor } from './agreement-editor';
export { AgreementsScreen } from './agreements-screen';
