export { deliver, enqueue, loadQueue, retryParked, useQueue, wakeSender } from './queue-store';
