export { type Linked, useLinked } from './use-linked';
