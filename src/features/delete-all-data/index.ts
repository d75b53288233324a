export {deleteAllData} from './model/deleteAllData';
export {DeleteAllDataRow} from './ui/DeleteAllDataRow';
