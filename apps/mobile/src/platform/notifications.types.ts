/** Android's, which a person sees in the system's settings. */
export const CHANNEL_ID = 'alerts';

export interface LocalNotice {
  /** A second notice with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as its address under /app/. */
  path: string;
}

/** Raised by the device itself: no server is involved. Without permission nothing is shown, and nothing fails. */
export interface Notifications {
  askPermission(): Promise<boolean>;
  show(notice: LocalNotice): Promise<void>;
  /** Returns the function that stops listening. */
  onOpen(listener: (path: string) => void): () => void;
}
