function parseServerUrl(value) {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      'CHAMAE_SERVER_URL must be an HTTPS origin such as https://fila.example.com; ' +
        (value ? `received "${value}".` : 'it is not set.'),
    );
  }
  return url.origin;
}

/**
 * Babel plugin that replaces `__CHAMAE_SERVER_URL__` with the CHAMAE_SERVER_URL environment
 * variable. Only the release entry point reaches that identifier, so debug builds need no value.
 */
module.exports = function inlineServerUrl({ types }) {
  return {
    name: 'inline-server-url',
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__CHAMAE_SERVER_URL__') {
          path.replaceWith(types.stringLiteral(parseServerUrl(process.env.CHAMAE_SERVER_URL)));
        }
      },
    },
  };
};
