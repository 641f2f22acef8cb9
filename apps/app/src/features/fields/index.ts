export { describeField } from './describe-field';
export { FieldEditor } from './field-editor';
export { FieldsScreen } from './fields-screen';
