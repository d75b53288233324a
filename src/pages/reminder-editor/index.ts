export {ReminderEditorPage} from './ui/ReminderEditorPage';
