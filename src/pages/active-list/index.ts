export {ActiveListPage} from './ui/ActiveListPage';
