import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { Icon } from '../icon';
import { Column } from '../layout/flex';
import { useScrollIntoView } from '../layout/use-scroll-into-view';
import { Text } from '../text';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { Touchable } from './touchable';

interface DisclosureProps {
  /** Defaults to "Add details". */
  label?: string;
  isInitiallyOpen?: boolean;
  /** Opens the section, so that the error of a field inside is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  isInitiallyOpen = false,
  hasError = false,
  children,
}: DisclosureProps) {
  const t = useMessages(sharedMessages);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [viewRef, scrollIntoView] = useScrollIntoView();
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <View ref={viewRef} style={{ gap: spacing.sm }}>
      <Touchable
        label={null}
        aria-expanded={isOpen}
        onPress={() => {
          setIsOpen(!isOpen);
          scrollIntoView();
        }}
        style={styles.toggle}
      >
        <Text variant="label" color="accent">
          {label ?? t('addDetails')}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="accent" size={20} />
      </Touchable>
      {isOpen && <Column>{children}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
