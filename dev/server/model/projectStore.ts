import type {User} from './accountStore';
import {ApiError, createForbiddenError} from './apiError';

export const READ_PERMISSION = 0;
export const WRITE_PERMISSION = 1;
const ADMIN_PERMISSION = 2;

export interface Project {
  id: number;
  title: string;
  isArchived: boolean;
  /** 0 at the top level. The model passes no state from a parent to its children. */
  parentId: number;
  owner: User;
  /** The permission of each user that the project is shared with. */
  shares: Map<User, number>;
  /** The users who have lost access. Their task lists keep the project's favorites. */
  formerReaders: Set<User>;
}

export type ProjectStore = ReturnType<typeof createProjectStore>;

/** Returns undefined when `user` has no access. */
export function getPermission(project: Project, user: User): number | undefined {
  return project.owner === user ? ADMIN_PERMISSION : project.shares.get(user);
}

export function createProjectStore() {
  const projects = new Map<number, Project>();
  let highestId = 0;

  function getProject(projectId: number): Project {
    const project = projects.get(projectId);
    if (!project) throw new ApiError(404, 3001, 'This project does not exist.');
    return project;
  }

  function getReadableProject(user: User, projectId: number): Project {
    const project = getProject(projectId);
    if (getPermission(project, user) === undefined) throw createForbiddenError();
    return project;
  }

  return {
    getProject,
    getReadableProject,

    getWritableProject(user: User, projectId: number): Project {
      const project = getReadableProject(user, projectId);
      if (getPermission(project, user) === READ_PERMISSION) throw createForbiddenError();
      if (project.isArchived) throw new ApiError(412, 3008, 'This project is archived.');
      return project;
    },

    listReadableProjects: (user: User) =>
      [...projects.values()].filter(project => getPermission(project, user) !== undefined),

    createProject(owner: User, title: string, parentId = 0): Project {
      const project = {
        id: ++highestId,
        title,
        isArchived: false,
        parentId,
        owner,
        shares: new Map(),
        formerReaders: new Set<User>(),
      };
      projects.set(project.id, project);
      return project;
    },

    deleteProject: (projectId: number) => projects.delete(projectId),
  };
}
