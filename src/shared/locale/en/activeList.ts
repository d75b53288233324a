export const activeList = {};
