// Storage that belongs to this browser tab, and lasts through its reloads.
export const tabStorage = {
  getAllKeys: () => Object.keys(sessionStorage),
  getItem: (key) => sessionStorage.getItem(key),
  setItem: (key, value) => sessionStorage.setItem(key, value),
  removeItem: (key) => sessionStorage.removeItem(key),
};
