/** A file store over a Set of "<directoryName>/<name>" paths, with `downloadFile` as a mock. */
export function createMemoryFileStore(initialPaths = []) {
  const paths = new Set(initialPaths);
  return {
    paths,
    listFiles: async (directoryName) =>
      [...paths]
        .filter((path) => path.startsWith(`${directoryName}/`))
        .map((path) => ({ name: path.split('/')[1], uri: `file:///${path}` })),
    downloadFile: jest.fn(async ({ directoryName, name }) => {
      paths.add(`${directoryName}/${name}`);
      return `file:///${directoryName}/${name}`;
    }),
    async deleteFile({ directoryName, name }) {
      paths.delete(`${directoryName}/${name}`);
    },
  };
}
