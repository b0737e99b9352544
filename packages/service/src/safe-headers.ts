/** On every reply, unless its route says otherwise: nothing is cached, run, framed or guessed at. */
export const SAFE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  // Browsers heed it only over https.
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};
