/** Replaces the keys of `user` with `editKeys(currentKeys)` through the admin API. */
export const editPanelKeys = async ({adminApi}, user, editKeys) => {
  const path = `/admin/users/${user.id}/panel`;
  const {layout, keys} = await adminApi.get(path);
  await adminApi.put(path, {layout, keys: editKeys(keys)});
};
