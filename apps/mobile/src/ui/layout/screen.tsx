import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedMessages, useMessages } from '../../i18n';
import { IconButton } from '../controls/button';
import { MAX_PINNED_TEXT_SCALE, useTheme } from '../theme';
import { Header } from './header';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { useGoBack } from './use-go-back';
import { usePage } from './use-page';

/** The background, the top and side safe areas and the page title, for a screen with its own layout. */
export function ScreenFrame({ title, children }: { title: string; children: ReactNode }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const containerRef = usePage(title);
  return (
    <View
      ref={containerRef}
      role="main"
      style={{
        flex: 1,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </View>
  );
}

export function BackButton({ onPress }: { onPress?: () => void }) {
  const t = useMessages(sharedMessages);
  const goBack = useGoBack();
  return <IconButton icon={ChevronLeft} label={t('back')} onPress={onPress ?? goBack} />;
}

interface ScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** `large` has no back button. With `none` the content supplies the level 1 heading. */
  header?: 'back' | 'large' | 'none';
  onBack?: () => void;
  /** Icon buttons or a `Menu` at the end of the header. */
  actions?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  header = 'back',
  onBack,
  actions,
  width,
  ...bodyProps
}: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const { textScale } = useTheme();
  const fittedWidth = width === 'form' && textScale > MAX_PINNED_TEXT_SCALE ? 'text' : width;
  return (
    <ScreenFrame title={title}>
      {header !== 'none' && (
        <Header
          title={title}
          subtitle={subtitle}
          leading={header === 'back' && <BackButton onPress={onBack} />}
          actions={actions}
          width={fittedWidth}
        />
      )}
      <ScreenBody {...bodyProps} width={fittedWidth} bottomInset={bottom} />
    </ScreenFrame>
  );
}
