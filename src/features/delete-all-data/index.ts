export {deleteAllData} from './model/deleteAllData';
export {DeleteAllDataDialog} from './ui/DeleteAllDataDialog';
