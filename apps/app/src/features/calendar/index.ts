export { Calendar, formatCalendarDay } from './calendar';
