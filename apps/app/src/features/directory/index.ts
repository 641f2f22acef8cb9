export { directorySection } from './section';
