export { pressButton } from './press-button';
export { renderApp, routeContext } from './render-app';
export { SAMPLE_IDS } from './sample-story';
