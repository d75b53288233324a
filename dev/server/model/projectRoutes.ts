import {getPermission, type Project} from './projectStore';
import {DELETED_RESULT, paginateItems, type RouteContext, type Routes} from './route';

const FAVORITES = {id: -1, title: 'Favorites', is_archived: false, owner: null};
const SAVED_FILTER = {id: -2, title: 'My Open Tasks', is_archived: false, owner: null};

function toProjectDocument({id, title, isArchived, parentId, owner}: Project) {
  return {
    id,
    title,
    is_archived: isArchived,
    parent_project_id: parentId,
    owner: {id: owner.id, username: owner.username},
  };
}

function getAdministeredProject({projects, authenticate, id}: RouteContext): Project {
  return projects.getReadableProject(authenticate(), id);
}

export const projectRoutes: Routes = {
  'GET /projects': context => {
    const {environment, projects, tasks, request} = context;
    const user = context.authenticate('projects.read_all');
    const hasPermissions = request.query.expand === 'permissions' && !environment.isBefore('1.0');
    const documents = projects
      .listReadableProjects(user)
      .filter(project => !project.isArchived || request.query.is_archived === 'true')
      .map(project => ({
        ...toProjectDocument(project),
        max_permission: hasPermissions ? getPermission(project, user) : undefined,
      }));
    const hasFavorites = tasks.listTasks().some(task => task.is_favorite);
    return paginateItems(context, documents, [...(hasFavorites ? [FAVORITES] : []), SAVED_FILTER]);
  },

  'GET /projects/:id': ({environment, projects, authenticate, id}) => {
    const user = authenticate('projects.read_one');
    const project = projects.getReadableProject(user, id);
    const headerName = environment.isBefore('1.0') ? 'x-max-right' : 'x-max-permission';
    return {
      headers: {[headerName]: String(getPermission(project, user))},
      json: toProjectDocument(project),
    };
  },

  'PUT /projects': ({projects, authenticate, request}) => {
    const body = request.body as {title: string; parent_project_id?: number};
    const project = projects.createProject(authenticate(), body.title, body.parent_project_id);
    return {status: 201, json: toProjectDocument(project)};
  },

  'POST /projects/:id': context => {
    const body = context.request.body as {title: string; is_archived?: boolean};
    const project = getAdministeredProject(context);
    project.title = body.title;
    project.isArchived = body.is_archived ?? false;
    return {json: toProjectDocument(project)};
  },

  'DELETE /projects/:id': context => {
    const {id} = getAdministeredProject(context);
    context.tasks.deleteProjectTasks(id);
    context.projects.deleteProject(id);
    return DELETED_RESULT;
  },

  'PUT /projects/:id/users': context => {
    const body = context.request.body as {username: string; permission: number};
    const user = context.accounts.getUser(body.username);
    getAdministeredProject(context).shares.set(user, body.permission);
    return {status: 201, json: body};
  },
};
