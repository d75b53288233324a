export {ServerConnectionPage} from './ui/ServerConnectionPage';
