/** Stores report photos by file name, since the documents path changes on iOS updates. */
export function createPhotoStore(fileSystem) {
  const directoryPath = `${fileSystem.documentsPath}/photos`;

  function getPhotoPath(fileName) {
    // deleteFile is recursive, so the directory's own path must never result.
    if (!fileName) {
      throw new Error('fileName must not be empty.');
    }
    return `${directoryPath}/${fileName}`;
  }

  return {
    async savePhoto(sourcePath, fileName) {
      await fileSystem.createPrivateDirectory(directoryPath);
      // iOS refuses to copy over the remains of a failed attempt.
      await fileSystem.deleteFile(getPhotoPath(fileName));
      await fileSystem.copyFile(sourcePath, getPhotoPath(fileName));
    },
    async listPhotoFileNames() {
      await fileSystem.createPrivateDirectory(directoryPath);
      return fileSystem.listFileNames(directoryPath);
    },
    deletePhoto: async fileName =>
      fileSystem.deleteFile(getPhotoPath(fileName)),
    readPhotoBase64: async fileName =>
      fileSystem.readBase64(getPhotoPath(fileName)),
    getPhotoUri: fileName => fileSystem.getFileUri(getPhotoPath(fileName)),
    getPhotoPath,
  };
}
