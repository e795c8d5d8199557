import {createRoot} from 'react-dom/client';

import PhoneFrame from './PhoneFrame';
import PreviewApp from './PreviewApp';
import {createPreviewServices} from './standIns/createPreviewServices';

const MIN_FRAMED_WINDOW_WIDTH_PX = 1000;

const startPreview = async (container: HTMLElement) => {
  const services = await createPreviewServices(import.meta.env.VITE_API_URL);
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));

  // An error that a boundary catches is reported as uncaught, which fails a browser test.
  const root = createRoot(container, {
    onCaughtError: error => reportError(error),
  });
  root.render(
    window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH_PX ? (
      <PhoneFrame services={services} />
    ) : (
      <PreviewApp services={services} />
    ),
  );
};

startPreview(document.getElementById('root')!);
