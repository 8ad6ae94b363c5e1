export { RenderErrorScreen as ErrorBoundary } from '../src/navigation/render-error-screen';
export { RootLayout as default } from '../src/navigation/root-layout';
