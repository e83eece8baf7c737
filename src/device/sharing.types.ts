export interface Sharing {
  /** Opens the system share sheet with plain text. */
  shareText(text: string): Promise<void>;
}
