export { VisitorTypesScreen } from './visitor-types-screen';
