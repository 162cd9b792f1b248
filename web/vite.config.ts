import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';

const webDirectory = import.meta.dirname;

/** Every `web/*.html` file is a page, which `server/chamae/public/page_urls.py` routes to. */
const pageEntries = Object.fromEntries(
  readdirSync(webDirectory)
    .filter((fileName) => fileName.endsWith('.html'))
    .map((fileName) => [basename(fileName, '.html'), join(webDirectory, fileName)]),
);

/** Writes the `.br` and `.gz` variants that WhiteNoise serves by `Accept-Encoding`. */
function precompressAssets(): Plugin {
  return {
    name: 'precompress-assets',
    writeBundle({ dir: outputDirectory = '' }, bundle) {
      for (const fileName of Object.keys(bundle).filter((name) => /\.(js|css)$/.test(name))) {
        const filePath = join(outputDirectory, fileName);
        const content = readFileSync(filePath);
        writeFileSync(`${filePath}.br`, brotliCompressSync(content));
        writeFileSync(`${filePath}.gz`, gzipSync(content, { level: 9 }));
      }
    },
  };
}

/** Adds the `<head>` tags that all pages share. */
function injectSharedHead(): Plugin {
  return {
    name: 'inject-shared-head',
    transformIndexHtml: () =>
      [
        { tag: 'meta', attrs: { charset: 'utf-8' } },
        {
          tag: 'meta',
          attrs: {
            name: 'viewport',
            content: 'width=device-width, initial-scale=1, viewport-fit=cover',
          },
        },
        { tag: 'meta', attrs: { name: 'color-scheme', content: 'light dark' } },
        { tag: 'meta', attrs: { name: 'theme-color', content: '' } },
        { tag: 'meta', attrs: { name: 'robots', content: 'noindex' } },
        { tag: 'link', attrs: { rel: 'icon', href: '/favicon.svg', type: 'image/svg+xml' } },
      ].map((descriptor) => ({ ...descriptor, injectTo: 'head-prepend' })),
  };
}

export default defineConfig({
  root: webDirectory,
  plugins: [injectSharedHead(), precompressAssets()],
  build: {
    // Smart TVs run Chromium 69. `target` lowers syntax only; `lib` in tsconfig.json limits APIs.
    target: ['chrome69', 'safari15', 'ios15'],
    // The Content Security Policy allows no data: URL for scripts, fonts or media.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      input: { ...pageEntries, serviceWorker: join(webDirectory, 'src/push/serviceWorker.ts') },
      output: {
        // A service worker needs a stable URL, and controls only the paths below its own.
        entryFileNames: ({ name }) =>
          name === 'serviceWorker' ? 'service-worker.js' : 'assets/[name]-[hash].js',
      },
    },
  },
});
