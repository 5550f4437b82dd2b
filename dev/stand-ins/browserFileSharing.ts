import type { FileSharingAdapter } from '../../src/platform/adapters';

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharingAdapter = {
  async shareFile({ fileName, contents, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: async () => undefined,
};
