export { useFileActions } from './use-file-actions';
export { useOpenViewer } from './use-open-viewer';
export { ViewerScreen } from './viewer-screen';
