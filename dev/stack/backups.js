import { cp, mkdir } from 'node:fs/promises';

/** Saves and restores a stack's database, with the photos and the PDF that its rows refer to. */
export function createBackups(runner, mediaDirectory) {
  const getCopyDirectory = (snapshotId) => `${mediaDirectory}-${snapshotId}`;

  return {
    async saveDatabase() {
      const snapshotId = await runner.runCommand('save_snapshot');
      await mkdir(mediaDirectory, { recursive: true });
      await cp(mediaDirectory, getCopyDirectory(snapshotId), { recursive: true });
      return snapshotId;
    },

    async restoreDatabase(snapshotId) {
      await runner.runCommand('restore_snapshot', snapshotId);
      await cp(getCopyDirectory(snapshotId), mediaDirectory, { recursive: true, force: false });
    },
  };
}
