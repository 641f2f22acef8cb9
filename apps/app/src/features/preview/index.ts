export { Preview, VisitorFrame } from './preview';
export { UNSAVED, unsavedType } from './unsaved';
