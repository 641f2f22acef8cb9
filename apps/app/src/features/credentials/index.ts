export { CurrentPasswordField, NewPasswordFields, QuestionFields, typedTwice } from './fields';
export { OwnSecurity } from './own-security';
