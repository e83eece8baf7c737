interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

export interface Sharing {
  /** Opens the system share sheet with plain text. */
  shareText(text: string): Promise<void>;
  /** Opens the system share sheet with a UTF-8 file. */
  shareFile(file: TextFile): Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
