import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingAdapter } from '../adapters';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteSharedFiles(): Promise<void> {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

export const nativeFileSharing: FileSharingAdapter = {
  // The file outlives the share sheet, because the receiving app may read it later.
  async shareFile({ fileName, contents, mimeType }) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    // Android selects receiving apps by `mimeType`, iOS by the file name's extension.
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  deleteSharedFiles,
};
