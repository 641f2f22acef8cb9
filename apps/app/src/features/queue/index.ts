export {
  deliver,
  enqueue,
  handIn,
  loadQueue,
  retryParked,
  separateQueue,
  stampWritesWith,
  useQueue,
  wakeSender,
} from './queue-store';
