import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, runnerImport, type Plugin} from 'vite';

// The `.web.*` extensions serve the libraries. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;
const listenOptions = {host: '127.0.0.1', port: Number(process.env.PORT ?? 5173), strictPort: true};

/** Without this transform Reanimated throws in development, and freezes in production. */
function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    async transform(code, filename) {
      if (!filePattern.test(filename)) return;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result.code, map: result.map};
    },
  };
}

/** Runs the stand-in task server on the port after the development server's. */
function createStandInServerPlugin(): Plugin {
  // A browser cannot read the refresh cookie, so the access token must outlast a working session.
  const accessTokenLifetimeMs = 30 * 86_400_000;
  let port: number;
  return {
    name: 'stand-in-server',
    apply: 'serve',
    config({server}) {
      port = Number(server.port) + 1;
      const url = `http://127.0.0.1:${port}`;
      return {define: {'import.meta.env.STAND_IN_SERVER_URL': JSON.stringify(url)}};
    },
    configureServer({httpServer}) {
      httpServer.once('listening', async () => {
        const {module} = await runnerImport<typeof import('./dev/server/startStandInServer')>(
          './dev/server/startStandInServer.ts',
        );
        const standInServer = await module.startStandInServer({port, accessTokenLifetimeMs});
        httpServer.once('close', () => standInServer.close());
      });
    },
  };
}

const libraryWorkletsPlugin = createWorkletsPlugin(
  /(@gorhom|native-(reanimated|worklets|gesture-handler))\/.*\.js$/,
);

export default defineConfig(({mode}) => ({
  root: 'dev',
  plugins: [
    react(),
    libraryWorkletsPlugin,
    createWorkletsPlugin(/\/src\/.*\.tsx?$/),
    createStandInServerPlugin(),
  ],
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, moduleTypes, plugins: [libraryWorkletsPlugin]},
  },
  build: {
    rolldownOptions: {moduleTypes, checks: {bundlerTimings: false}},
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
  server: listenOptions,
  preview: listenOptions,
}));
