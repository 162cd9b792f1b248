const MAX_TOKEN_COUNT = 8;

/** The ticket or booking tokens that this browser remembers for a queue, oldest first. */
export function createTokenStore(kind: 'tickets' | 'bookings', slug: string) {
  const storageKey = `chamae.${kind}.${slug.toLowerCase()}`;

  // Browsers that block site data throw on any use of localStorage. A token's URL works without it.
  function readTokens(): string[] {
    try {
      return localStorage.getItem(storageKey)?.split(' ').filter(Boolean) ?? [];
    } catch {
      return [];
    }
  }

  function writeTokens(tokens: string[]): void {
    try {
      localStorage.setItem(storageKey, tokens.join(' '));
    } catch {
      // See readTokens.
    }
  }

  function addToken(token: string): void {
    const tokens = readTokens();
    if (!tokens.includes(token)) {
      writeTokens([...tokens, token].slice(-MAX_TOKEN_COUNT));
    }
  }

  function removeToken(token: string): void {
    writeTokens(readTokens().filter((savedToken) => savedToken !== token));
  }

  return { readTokens, addToken, removeToken };
}
