import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder knows only UTF-8. A font names itself in ASCII and UTF-16, and fontkit asks for those as it loads.
Object.assign(globalThis, { TextDecoder });
