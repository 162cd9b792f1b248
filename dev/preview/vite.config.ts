import { defineConfig, loadEnv } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig(({ mode }) => {
  const env = loadEnv(mode, process.cwd(), ['SERVER_PORT', 'PREVIEW_PORT']);
  const serverUrl = `http://localhost:${env.SERVER_PORT || 8000}`;
  return {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/preview',
    plugins: [rnw()],
    server: {
      port: Number(env.PREVIEW_PORT || 5173),
      proxy: { '/api': serverUrl, '/media': serverUrl, '/healthz': serverUrl },
    },
    build: { chunkSizeWarningLimit: 4000 },
  };
});
