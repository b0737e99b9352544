/** Lets the person choose a photo, and gives what is read in it. Only the web has this: a computer's camera seldom reaches a pack. */
export const scanChosenPicture: (() => Promise<AsyncIterable<string[]> | undefined>) | undefined = undefined;
