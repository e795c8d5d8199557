import {defineConfig} from 'vite';

export default defineConfig({
  base: '/static/video-room/',
  build: {
    outDir: '../server/derkenar/static/video-room',
    emptyOutDir: true,
    target: ['chrome90', 'safari15.4'],
  },
});
