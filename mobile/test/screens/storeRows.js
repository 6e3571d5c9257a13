export const listRows = ({ store }, collection) => [...store.getState()[collection].values()];
