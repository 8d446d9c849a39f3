export function createImageRepository(tables) {
  return {
    insertImage: async (record) => tables.insertRow('images', record),
    hasImage: async (id) => tables.findRow('images', { id }) !== null,
    findContent: async (id) => tables.findRow('images', { id })?.content ?? null,
    deleteUnreferenced: async (createdBefore, detachedImageId) =>
      tables.deleteRows(
        'images',
        ({ id, createdAt }) =>
          (createdAt < createdBefore || id === detachedImageId) &&
          !tables.findRow('guideEntries', { imageId: id }),
      ),
  };
}
