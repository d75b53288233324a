import type {User} from './accountStore';
import {READ_PERMISSION, WRITE_PERMISSION} from './projectStore';
import type {ServerState} from './route';
import type {TaskDocument} from './taskDocument';

interface ProjectChanges {
  title?: string;
  is_archived?: boolean;
  /** Transfers the project to another owner, who shares it with this permission. */
  permission?: 'read' | 'write' | 'none';
}

/** Acts on the account of `user` as the server's web app does, without permission checks. */
export function createWebUser({accounts, projects, tasks}: ServerState, user: User) {
  const otherOwner = accounts.addUser({username: 'project-owner', password: ''});

  function updateProject(projectId: number, changes: ProjectChanges): void {
    const project = projects.getProject(projectId);
    project.title = changes.title ?? project.title;
    project.isArchived = changes.is_archived ?? project.isArchived;
    if (!changes.permission) return;

    project.owner = otherOwner;
    project.shares.clear();
    if (changes.permission === 'none') project.formerReaders.add(user);
    if (changes.permission === 'read') project.shares.set(user, READ_PERMISSION);
    if (changes.permission === 'write') project.shares.set(user, WRITE_PERMISSION);
  }

  return {
    listTasks: tasks.listTasks,
    getTask: tasks.getTask,
    deleteTask: (taskId: number) => tasks.deleteTask(taskId),

    createTask: (fields: Partial<TaskDocument>) =>
      tasks.createTask(fields.project_id ?? user.defaultProjectId, fields),

    updateTask: (taskId: number, changes: Partial<TaskDocument>) =>
      tasks.replaceTask(taskId, {...tasks.getTask(taskId), ...changes}),

    createProject({title, ...changes}: ProjectChanges & {title: string}): {id: number} {
      const {id} = projects.createProject(user, title);
      updateProject(id, changes);
      return {id};
    },

    updateProject,

    deleteProject(projectId: number): void {
      tasks.deleteProjectTasks(projectId);
      projects.deleteProject(projectId);
    },

    countSessions: () => accounts.countSessions(),
    revokeSessions: () => accounts.revokeSessions(),
  };
}
