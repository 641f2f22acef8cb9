export {
  deliver,
  enqueue,
  handIn,
  loadQueue,
  retryParked,
  stampWritesWith,
  useQueue,
  wakeSender,
} from './queue-store';
