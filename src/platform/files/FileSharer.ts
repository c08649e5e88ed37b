export interface GpxFile {
  fileName: string;
  text: string;
}

export interface FileSharer {
  /** Saves to a directory that the user chooses. Resolves to false when the user cancels. */
  saveGpxFile(file: GpxFile): Promise<boolean>;
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareGpxFile(file: GpxFile): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<void>;
}
