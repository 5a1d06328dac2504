import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useRef, useState } from 'react';
import { Dimensions, Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/button';
import { ListRow } from '../controls/list-row';
import type { IconComponent } from '../icon';
import { Card } from '../layout/card';
import { FLOATING_SHADOW, spacing, useIsWide } from '../theme';
import { Backdrop, Dialog } from './dialog';
import { Overlay } from './overlay';

const POPOVER_WIDTH = 320;

interface MenuItem {
  label: string;
  icon?: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuProps {
  /** Names the button and titles the menu. */
  label: string;
  /** False entries are skipped, for `canEdit && { … }`. Without items there is no button. */
  items: readonly (MenuItem | false)[];
  icon?: IconComponent;
}

/** Positions the popover on the side of its button that has more room. */
function getPopoverStyle(x: number, y: number, width: number, height: number): ViewStyle {
  const windowHeight = Dimensions.get('window').height;
  const spaceBelow = windowHeight - y - height;
  return {
    position: 'absolute',
    width: POPOVER_WIDTH,
    left: Math.max(spacing.sm, x + width - POPOVER_WIDTH),
    maxHeight: Math.max(spaceBelow, y) - spacing.lg,
    boxShadow: FLOATING_SHADOW,
    ...(spaceBelow > y ? { top: y + height } : { bottom: windowHeight - y }),
  };
}

/** A button that opens its actions in a sheet on a phone, and in a popover on a wide screen. */
export function Menu({ label, items, icon = EllipsisVertical }: MenuProps) {
  const isWide = useIsWide();
  const anchorRef = useRef<View>(null);
  const deferredItemRef = useRef<MenuItem>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [popoverStyle, setPopoverStyle] = useState<ViewStyle>();
  const visibleItems = items.filter((item) => item !== false);
  if (visibleItems.length === 0) return null;

  const showMenu = (style: ViewStyle | undefined) => {
    setPopoverStyle(style);
    setIsOpen(true);
  };
  const openMenu = () => {
    if (!isWide) return showMenu(undefined);
    anchorRef.current?.measureInWindow((...frame) => showMenu(getPopoverStyle(...frame)));
  };
  const closeMenu = () => setIsOpen(false);
  const selectItem = (item: MenuItem) => {
    closeMenu();
    // Until the menu is dismissed, iOS cannot present a dialog, and a browser would take the focus
    // back from one. Android has no `onDismiss`.
    if (Platform.OS === 'android') item.onPress();
    else deferredItemRef.current = item;
  };
  const runDeferredItem = () => {
    deferredItemRef.current?.onPress();
    deferredItemRef.current = null;
  };

  const rows = (
    <View role="menu" aria-label={label} style={{ padding: spacing.xs }}>
      {visibleItems.map((item) => (
        <ListRow
          key={item.label}
          role="menuitem"
          title={item.label}
          icon={item.icon}
          isDestructive={item.isDestructive}
          onPress={() => selectItem(item)}
        />
      ))}
    </View>
  );
  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton icon={icon} label={label} aria-haspopup="menu" onPress={openMenu} />
      {/* A sheet that is open when the window becomes wide has no `popoverStyle`. */}
      {isWide && popoverStyle ? (
        <Overlay
          visible={isOpen}
          aria-label={label}
          onRequestClose={closeMenu}
          onDismiss={runDeferredItem}
        >
          <Backdrop onPress={closeMenu} />
          <Card isPadded={false} style={popoverStyle}>
            <ScrollView onAccessibilityEscape={closeMenu}>{rows}</ScrollView>
          </Card>
        </Overlay>
      ) : (
        <Dialog isOpen={isOpen} title={label} onClose={closeMenu} onDismiss={runDeferredItem}>
          <Card isPadded={false}>{rows}</Card>
        </Dialog>
      )}
    </View>
  );
}
