import {useState} from 'react';
import {useChangeFailureMessage} from '../../../entities/reminder';
import {useSyncEngine} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {ActionSheet, OptionRow} from '../../../shared/ui';
import {useWritableProjects} from '../api/connectionQueries';

const text = strings.server;

export function DefaultProjectRow({projectId}: {projectId: number}) {
  const {connection} = useSyncEngine();
  const {data: projects = []} = useWritableProjects();
  const showFailure = useChangeFailureMessage(text.errors.saveFailed);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The first sync has not read the projects yet.
  if (projects.length === 0) return null;

  const defaultProject = projects.find(project => project.id === projectId);
  return (
    <>
      <OptionRow
        icon="folder"
        title={text.defaultProject}
        value={defaultProject?.title ?? text.chooseProject}
        isDanger={!defaultProject}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={text.defaultProject}
        message={text.defaultProjectHint}
        actions={projects.map(({id, title}) => ({
          label: title,
          isSelected: id === projectId,
          onPress: () => void connection.updateConfig({defaultProjectId: id}).catch(showFailure),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
