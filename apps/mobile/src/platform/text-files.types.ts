/** Named texts that outlive the app. A reader sees a whole old text or a whole new one, even after a crash. */
export interface TextFiles {
  read(name: string): Promise<string | undefined>;
  /** Replaces the text with no other writer in between, in this tab or another. Undefined deletes it. */
  update(name: string, change: (text: string | undefined) => string | undefined): Promise<void>;
  names(prefix: string): Promise<string[]>;
  /** Calls back with the name of each text that another browser tab changes. */
  onOutsideChange(listener: (name: string) => void): void;
}
