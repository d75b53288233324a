export {ReminderDetailPage} from './ui/ReminderDetailPage';
