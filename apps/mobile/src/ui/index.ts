export * from './avatar';
export * from './controls/button';
export * from './controls/chip';
export * from './controls/disclosure';
export * from './controls/list-row';
export * from './controls/toggles';
export * from './controls/touchable';
export * from './entity-icons';
export * from './feedback/badge';
export * from './feedback/banner';
export * from './feedback/illustration';
export * from './feedback/progress-bar';
export * from './feedback/states';
export * from './feedback/use-live-region';
export * from './fields/choice-group';
export * from './fields/date-field';
export * from './fields/date-input';
export * from './fields/field-error';
export * from './fields/text-field';
export * from './icon';
export * from './layout/card';
export * from './layout/editor-screen';
export * from './layout/flex';
export * from './layout/header';
export { KeyboardProvider } from './layout/keyboard';
export * from './layout/screen';
export { ScreenBanner, ScreenBannerContext } from './layout/screen-body';
export * from './layout/use-go-back';
export { useKeepRowMounted } from './layout/use-keep-row-mounted';
export { useScrollIntoView } from './layout/use-scroll-into-view';
export { useIsScrolledOut } from './layout/viewport';
export * from './overlays/confirm';
export { Dialog } from './overlays/dialog';
export * from './overlays/menu';
export { useIsUnderDialog } from './overlays/overlay';
export {
  ToastProvider,
  useClearToasts,
  useHasToast,
  usePersistentToast,
  useToast,
} from './overlays/toast';
export { ToastOutlet } from './overlays/toast-outlet';
export * from './picture';
export * from './text';
export * from './theme';
