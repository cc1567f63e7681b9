// Storage that belongs to one browser tab. A phone runs one copy of the app, so it keeps nothing here.
export const tabStorage = {
  getAllKeys: () => [],
  getItem: () => null,
  setItem() {},
  removeItem() {},
};
